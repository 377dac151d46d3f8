import { sql as raw, type SQLWrapper } from 'drizzle-orm/sql/sql';

import type { Sql } from '@/src/infrastructure/database/Database';

/** References a property of the current request, inside a `subquery` that is passed to `lookUpPoints`. */
export const getRequestField = (name: string) => raw`request.value ->> ${name}`;

/**
 * Runs `subquery` once per request in a single statement, and returns the results in request order.
 * `subquery` must return at most one row, with the columns `date` and `odometer`.
 */
export async function lookUpPoints<Point>(
  sql: Sql,
  requests: object[],
  subquery: SQLWrapper,
): Promise<(Point | null)[]> {
  if (requests.length === 0) return [];
  const rows = await sql.values<[index: number, json: string | null]>(raw`
    select request.key, (select json_object('date', date, 'odometer', odometer) from ${subquery})
    from json_each(${JSON.stringify(requests)}) as request`);
  const jsonByIndex = new Map(rows);
  return requests.map((_, index) => JSON.parse(jsonByIndex.get(index) ?? 'null'));
}
