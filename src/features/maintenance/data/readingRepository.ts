import { and, between, eq, isNotNull } from 'drizzle-orm/sql/expressions';

import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import type { Reading } from '../domain/LogEntry';
import { EVERY_ROW, inBatches, newestFirst, type Period } from './logQueries';
import { readings } from './tables';

export function listReadings(sql: Sql, vehicleId: string, page = EVERY_ROW): Promise<Reading[]> {
  return sql
    .select()
    .from(readings)
    .where(eq(readings.vehicleId, vehicleId))
    .orderBy(...newestFirst(readings))
    .limit(page.limit)
    .offset(page.offset);
}

export function listFillUps(
  sql: Sql,
  vehicleId: string,
  { from, to }: Period,
  limit = EVERY_ROW.limit,
): Promise<Reading[]> {
  return sql
    .select()
    .from(readings)
    .where(and(eq(readings.vehicleId, vehicleId), between(readings.date, from, to), isNotNull(readings.fuelUnit)))
    .orderBy(...newestFirst(readings))
    .limit(limit);
}

export async function findReading(sql: Sql, id: string): Promise<Reading> {
  return found(await sql.select().from(readings).where(eq(readings.id, id)).get());
}

export async function saveReading(sql: Sql, reading: Reading): Promise<void> {
  await sql.insert(readings).values(reading).onConflictDoUpdate({ target: readings.id, set: reading });
}

export async function addReadings(sql: Sql, added: Reading[]): Promise<void> {
  for (const batch of inBatches(added)) await sql.insert(readings).values(batch);
}

export async function deleteReading(sql: Sql, id: string): Promise<void> {
  await sql.delete(readings).where(eq(readings.id, id));
}
