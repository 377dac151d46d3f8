import { eq, isNull } from 'drizzle-orm/sql/expressions';

import { vehicles } from '@/src/features/vehicles/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';
import { cached } from '@/src/shared/cached';

import { dueAfter, type DueService } from '../domain/due';
import type { Schedule } from '../domain/Schedule';
import { odometerAround, readDriving } from './odometerRepository';
import { findLastOfType } from './serviceRepository';
import { schedules } from './tables';

export function listSchedules(sql: Sql, vehicleId: string): Promise<Schedule[]> {
  return sql.select().from(schedules).where(eq(schedules.vehicleId, vehicleId));
}

export async function saveSchedule(sql: Sql, schedule: Schedule): Promise<void> {
  await sql.insert(schedules).values(schedule).onConflictDoUpdate({ target: schedules.id, set: schedule });
}

export async function deleteSchedule(sql: Sql, id: string): Promise<void> {
  await sql.delete(schedules).where(eq(schedules.id, id));
}

/** Each schedule of one vehicle, or of every vehicle that is not archived, with when it is due. */
export async function listDueServices(sql: Sql, vehicleId?: string): Promise<DueService[]> {
  const rows = await sql
    .select({ schedule: schedules, vehicle: vehicles })
    .from(schedules)
    .innerJoin(vehicles, eq(vehicles.id, schedules.vehicleId))
    .where(vehicleId ? eq(vehicles.id, vehicleId) : isNull(vehicles.archivedAt));
  const drivingOf = cached((id: string) => readDriving(sql, id));
  const dueServices: DueService[] = [];
  for (const { schedule, vehicle } of rows) {
    const start = { date: schedule.startedOn, odometer: schedule.startOdometer };
    const { date, odometer } = (await findLastOfType(sql, vehicle.id, schedule.serviceType)) ?? start;
    const last = { date, odometer: odometer ?? (await odometerAround(sql, vehicle.id, date)) };
    dueServices.push({ schedule, vehicle, due: dueAfter(last, schedule, await drivingOf(vehicle.id)) });
  }
  return dueServices;
}
