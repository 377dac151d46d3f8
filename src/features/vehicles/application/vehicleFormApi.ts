import { currentMileage, hasHistory } from '@/src/features/maintenance/data/mileageRepository';
import { readSettings } from '@/src/features/settings/data/settingsRepository';
import type { Sql } from '@/src/infrastructure/database/Database';
import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';
import type { DistanceUnit } from '@/src/shared/distance';

import { getVehicle } from '../data/vehicleRepository';
import type { Vehicle } from '../domain/Vehicle';
import { storeVehicle, type VehicleToStore } from './storeVehicle';

export interface VehicleFormStart {
  stored?: Vehicle;
  /** Null follows the phone's region. */
  unit: DistanceUnit | null;
  /** Present when distances are recorded in the vehicle's unit. */
  history?: { mileage: number | null };
}

async function readFormStart(sql: Sql, { vehicleId }: { vehicleId?: string }): Promise<VehicleFormStart> {
  if (!vehicleId) return { unit: (await readSettings(sql)).unit };
  const stored = await getVehicle(sql, vehicleId);
  const history = (await hasHistory(sql, vehicleId)) ? { mileage: await currentMileage(sql, vehicleId) } : undefined;
  return { stored, unit: stored.unit, history };
}

export const vehicleFormApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    // Not kept, so that a form never opens on a copy from before the last edit.
    vehicleFormStart: build.query<VehicleFormStart, { vehicleId?: string }>({
      queryFn: reading(readFormStart),
      keepUnusedDataFor: 0,
    }),
    storeVehicle: build.mutation<void, VehicleToStore>({
      queryFn: writing(storeVehicle),
      invalidatesTags: ['Vehicles', 'Maintenance'],
    }),
  }),
});

export const { useVehicleFormStartQuery, useStoreVehicleMutation } = vehicleFormApi;
