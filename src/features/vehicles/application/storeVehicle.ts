import { convertHistory } from '@/src/features/maintenance/data/mileageRepository';
import type { Sql } from '@/src/infrastructure/database/Database';

import { getVehicle, saveVehicle } from '../data/vehicleRepository';
import type { VehicleDetails } from '../domain/Vehicle';

/** What becomes of the recorded distances when a vehicle's unit changes. */
export type UnitChange = 'convert' | 'relabel';

export type VehicleToStore = VehicleDetails & { id: string; unitChange?: UnitChange };

export async function storeVehicle(sql: Sql, { unitChange, ...vehicle }: VehicleToStore, now: Date) {
  if (unitChange === 'convert') {
    // From the stored unit, so that a repeated save converts nothing twice.
    const stored = await getVehicle(sql, vehicle.id);
    await convertHistory(sql, vehicle.id, stored.unit, vehicle.unit);
  }
  await saveVehicle(sql, vehicle, now);
}
