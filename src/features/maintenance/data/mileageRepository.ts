import { eq } from 'drizzle-orm/sql/expressions';
import { max } from 'drizzle-orm/sql/functions/aggregate';
import { sql as raw, type SQLWrapper } from 'drizzle-orm/sql/sql';

import type { Sql } from '@/src/infrastructure/database/Database';
import { convertDistance, type DistanceUnit } from '@/src/shared/distance';

import { LOG_TABLES, type LogTable } from './logQueries';
import { readings, schedules, services } from './tables';

/** The highest odometer among the vehicle's readings and services. */
export async function currentMileage(sql: Sql, vehicleId: string): Promise<number | null> {
  const highestOf = (table: LogTable) =>
    sql
      .select({ odometer: max(table.odometer) })
      .from(table)
      .where(eq(table.vehicleId, vehicleId));
  const known = (await highestOf(readings).unionAll(highestOf(services))).flatMap((row) => row.odometer ?? []);
  return known.length === 0 ? null : Math.max(...known);
}

/** Whether anything is recorded in the vehicle's unit. */
export async function hasHistory(sql: Sql, vehicleId: string): Promise<boolean> {
  for (const table of [...LOG_TABLES, schedules]) {
    if (await sql.select({ id: table.id }).from(table).where(eq(table.vehicleId, vehicleId)).limit(1).get())
      return true;
  }
  return false;
}

/** Converts odometers and schedules. The caller changes the vehicle's own unit in the same transaction. */
export async function convertHistory(sql: Sql, vehicleId: string, from: DistanceUnit, to: DistanceUnit): Promise<void> {
  const converted = (column: SQLWrapper) => raw`cast(round(${column} * ${convertDistance(1, from, to)}) as integer)`;
  for (const table of LOG_TABLES) {
    await sql
      .update(table)
      .set({ odometer: converted(table.odometer) })
      .where(eq(table.vehicleId, vehicleId));
  }
  await sql
    .update(schedules)
    .set({ everyDistance: converted(schedules.everyDistance), startOdometer: converted(schedules.startOdometer) })
    .where(eq(schedules.vehicleId, vehicleId));
}
