import { and, asc, eq } from 'drizzle-orm/sql/expressions';
import { count } from 'drizzle-orm/sql/functions/aggregate';

import { images } from '@/src/features/images/data/tables';
import { newestFirst } from '@/src/features/maintenance/data/logQueries';
import { currentMileage } from '@/src/features/maintenance/data/mileageRepository';
import { services } from '@/src/features/maintenance/data/tables';
import { getVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';

import { type History, MOST_SERVICES, type Receipt } from '../domain/History';

const workOn = (vehicleId: string) => and(eq(services.vehicleId, vehicleId), eq(services.otherExpense, false));

export async function readHistoryOutline(sql: Sql, vehicleId: string): Promise<Omit<History, 'services'>> {
  const logged = await sql.select({ count: count() }).from(services).where(workOn(vehicleId)).get();
  return {
    vehicle: await getVehicle(sql, vehicleId),
    mileage: await currentMileage(sql, vehicleId),
    serviceCount: logged?.count ?? 0,
  };
}

/** Reads no document: the only images are those that belong to the vehicle's services. */
export async function readHistory(sql: Sql, vehicleId: string): Promise<History & { receipts: Receipt[] }> {
  const attached = await sql
    .select({ receipt: images })
    .from(images)
    .innerJoin(services, eq(services.id, images.serviceId))
    .where(workOn(vehicleId))
    .orderBy(...newestFirst(services), asc(images.position));
  return {
    ...(await readHistoryOutline(sql, vehicleId)),
    services: await sql
      .select()
      .from(services)
      .where(workOn(vehicleId))
      .orderBy(...newestFirst(services))
      .limit(MOST_SERVICES),
    receipts: attached.map(({ receipt }) => receipt),
  };
}
