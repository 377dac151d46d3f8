import { eq, isNull } from 'drizzle-orm/sql/expressions';
import { sql as raw } from 'drizzle-orm/sql/sql';

import type { Sql } from '@/src/infrastructure/database/Database';
import { found } from '@/src/shared/problem';

import type { Vehicle, VehicleDetails } from '../domain/Vehicle';
import { vehicles } from './tables';

const NEXT_TINT = raw`(select coalesce(max(tint) + 1, 0) from ${vehicles})`;

/** In the order in which they were added. */
export function listVehicles(sql: Sql, { withArchived = false } = {}): Promise<Vehicle[]> {
  return sql
    .select()
    .from(vehicles)
    .where(withArchived ? undefined : isNull(vehicles.archivedAt))
    .orderBy(vehicles.createdAt, raw`rowid`);
}

export async function getVehicle(sql: Sql, id: string): Promise<Vehicle> {
  return found(await sql.select().from(vehicles).where(eq(vehicles.id, id)).get());
}

export async function saveVehicle(sql: Sql, { id, ...details }: VehicleDetails & { id: string }, now: Date) {
  const changes = { ...details, updatedAt: now.toISOString() };
  await sql
    .insert(vehicles)
    .values({ ...changes, id, tint: NEXT_TINT, createdAt: changes.updatedAt })
    .onConflictDoUpdate({ target: vehicles.id, set: changes });
}

export async function setArchived(sql: Sql, { id, archived }: { id: string; archived: boolean }, now: Date) {
  const updatedAt = now.toISOString();
  await sql
    .update(vehicles)
    .set({ archivedAt: archived ? updatedAt : null, updatedAt })
    .where(eq(vehicles.id, id));
}

/** Its documents, readings, services and their images go with it by cascade. */
export async function deleteVehicle(sql: Sql, id: string) {
  await sql.delete(vehicles).where(eq(vehicles.id, id));
}
