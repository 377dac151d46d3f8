import { eq } from 'drizzle-orm/sql/expressions';

import { vehicles } from '@/src/features/vehicles/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';

import { dueAfter, type DueService } from '../domain/due';
import type { Schedule } from '../domain/Schedule';
import { findPointsNear, readDrivingByVehicle } from './odometerRepository';
import { findLastOfTypes } from './serviceRepository';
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

/** Returns every schedule with its due point, archived vehicles included. The query count is constant. */
export async function listDueServices(sql: Sql): Promise<DueService[]> {
  const rows = await sql
    .select({ schedule: schedules, vehicle: vehicles })
    .from(schedules)
    .innerJoin(vehicles, eq(vehicles.id, schedules.vehicleId));
  const allSchedules = rows.map(({ schedule }) => schedule);
  const vehicleIds = rows.map(({ vehicle }) => vehicle.id);

  const lastServices = await findLastOfTypes(sql, allSchedules);
  const intervals = rows.map((row, index) => ({
    ...row,
    start: lastServices[index] ?? { date: row.schedule.startedOn, odometer: row.schedule.startOdometer },
  }));
  const startRequests = intervals.map(({ vehicle, start }) => ({ vehicleId: vehicle.id, date: start.date }));
  const pointsNearStart = await findPointsNear(sql, startRequests);
  const drivingByVehicle = await readDrivingByVehicle(sql, vehicleIds);

  return intervals.map(({ schedule, vehicle, start }, index) => {
    const odometer = start.odometer ?? pointsNearStart[index]?.odometer ?? null;
    const driving = drivingByVehicle.get(vehicle.id) ?? null;
    return { schedule, vehicle, due: dueAfter({ date: start.date, odometer }, schedule, driving) };
  });
}
