import { and, asc, between, desc, eq, gt, isNotNull, lt, lte, ne } from 'drizzle-orm/sql/expressions';
import { max } from 'drizzle-orm/sql/functions/aggregate';
import { sql as raw, type SQL } from 'drizzle-orm/sql/sql';

import type { Sql } from '@/src/infrastructure/database/Database';
import { type Day, plusDays } from '@/src/shared/day';

import type { Driving } from '../domain/due';
import type { LogEntry, OdometerPoint } from '../domain/LogEntry';
import { drivenSince, type MileageTrend } from '../domain/mileageTrend';
import type { Neighbours } from '../domain/odometerWarning';
import { firstOfMonth } from '../domain/spending';
import { type LogTable, monthOf, type Period } from './logQueries';
import { readings, services } from './tables';

type Filter = (table: LogTable) => SQL | undefined;

const [DATE, ODOMETER] = [raw`date`, raw`odometer`];
const ORDERS = {
  first: [asc(DATE), asc(ODOMETER)],
  last: [desc(DATE), desc(ODOMETER)],
  highest: [desc(ODOMETER), desc(DATE)],
};

const PACE_DAYS = 180;

const withOdometer = (table: LogTable, vehicleId: string, filter?: Filter) =>
  and(eq(table.vehicleId, vehicleId), isNotNull(table.odometer), filter?.(table));

/** One odometer from among readings and services alike. */
async function findPoint(
  sql: Sql,
  vehicleId: string,
  order: keyof typeof ORDERS,
  filter?: Filter,
): Promise<OdometerPoint | null> {
  const pointsOf = (table: LogTable) =>
    sql
      .select({ date: table.date, odometer: raw<number>`${table.odometer}` })
      .from(table)
      .where(withOdometer(table, vehicleId, filter));
  const points = pointsOf(readings).unionAll(pointsOf(services));
  return (
    (await points
      .orderBy(...ORDERS[order])
      .limit(1)
      .get()) ?? null
  );
}

/** The entry itself is left out. A service with a low odometer does not hide the last reading. */
export async function findNeighbours(
  sql: Sql,
  { id, vehicleId, date }: Pick<LogEntry, 'id' | 'vehicleId' | 'date'>,
): Promise<Neighbours> {
  const upToDate: Filter = (table) => and(lte(table.date, date), ne(table.id, id));
  const last = await findPoint(sql, vehicleId, 'last', upToDate);
  const reading = await findPoint(sql, vehicleId, 'last', (table) =>
    table === readings ? upToDate(table) : raw`false`,
  );
  return {
    previous: last && reading && reading.odometer > last.odometer ? reading : last,
    next: await findPoint(sql, vehicleId, 'first', (table) => and(gt(table.date, date), ne(table.id, id))),
  };
}

/** The last odometer up to a day, or else the first after it. */
export async function odometerAround(sql: Sql, vehicleId: string, day: Day): Promise<number | null> {
  const before = await findPoint(sql, vehicleId, 'last', (table) => lte(table.date, day));
  return (before ?? (await findPoint(sql, vehicleId, 'first')))?.odometer ?? null;
}

export async function readDriving(sql: Sql, vehicleId: string): Promise<Driving | null> {
  const latest = await findPoint(sql, vehicleId, 'highest');
  if (!latest) return null;
  const earlier = await findPoint(sql, vehicleId, 'last', (table) =>
    lte(table.date, plusDays(latest.date, -PACE_DAYS)),
  );
  return { latest, earlier: earlier ?? (await findPoint(sql, vehicleId, 'first')) ?? latest };
}

export async function readMileageTrend(sql: Sql, vehicleId: string, { from, to }: Period): Promise<MileageTrend> {
  const inPeriod: Filter = (table) => between(table.date, from, to);
  const first = await findPoint(sql, vehicleId, 'first', inPeriod);
  if (!first) return { points: [], driven: 0 };
  // Beside a lone max(), SQLite gives the other columns of the row that holds it.
  const peaksOf = (table: LogTable) =>
    sql
      .select({ date: table.date, odometer: max(table.odometer).mapWith(Number) })
      .from(table)
      .where(withOdometer(table, vehicleId, inPeriod))
      .groupBy(monthOf(table));
  const peaks = (await peaksOf(readings).unionAll(peaksOf(services))).sort((a, b) => a.odometer - b.odometer);
  const later = [...new Map(peaks.map((peak) => [firstOfMonth(peak.date), peak])).values()]
    .filter(({ date, odometer }) => date !== first.date || odometer !== first.odometer)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const points = [first, ...later];
  const before = await findPoint(sql, vehicleId, 'last', (table) => lt(table.date, from));
  return { points, driven: drivenSince(from, before, points) };
}
