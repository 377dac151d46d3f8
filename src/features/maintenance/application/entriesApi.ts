import { getVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Sql } from '@/src/infrastructure/database/Database';
import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { ALL_TIME } from '../data/logQueries';
import { currentMileage } from '../data/mileageRepository';
import { deleteReading, findReading, listFillUps, saveReading } from '../data/readingRepository';
import { deleteService, findService, saveService } from '../data/serviceRepository';
import type { FuelUnit, Reading, ServiceWithReceipts } from '../domain/LogEntry';

/** What a form opens with. Nothing is `saved` yet for a new record. */
export interface FormSeed<Saved> {
  vehicle: Vehicle;
  mileage: number | null;
  saved: Saved | null;
}

export type ReadingFormSeed = FormSeed<Reading> & { lastFuelUnit: FuelUnit | null };

export const readVehicleWithMileage = async (sql: Sql, vehicleId: string) => ({
  vehicle: await getVehicle(sql, vehicleId),
  mileage: await currentMileage(sql, vehicleId),
});

const changesMaintenance = { invalidatesTags: ['Maintenance'] } as const;

export const entriesApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    readingForm: build.query<ReadingFormSeed, { vehicleId: string; readingId?: string }>({
      queryFn: reading(async (sql, { vehicleId, readingId }) => ({
        ...(await readVehicleWithMileage(sql, vehicleId)),
        saved: readingId ? await findReading(sql, readingId) : null,
        lastFuelUnit: (await listFillUps(sql, vehicleId, ALL_TIME, 1))[0]?.fuelUnit ?? null,
      })),
      providesTags: ['Maintenance', 'Vehicles'],
    }),
    serviceForm: build.query<FormSeed<ServiceWithReceipts>, { vehicleId: string; serviceId?: string }>({
      queryFn: reading(async (sql, { vehicleId, serviceId }) => ({
        ...(await readVehicleWithMileage(sql, vehicleId)),
        saved: serviceId ? await findService(sql, serviceId) : null,
      })),
      providesTags: ['Maintenance', 'Vehicles'],
    }),
    saveReading: build.mutation<void, Reading>({ queryFn: writing(saveReading), ...changesMaintenance }),
    deleteReading: build.mutation<void, string>({ queryFn: writing(deleteReading), ...changesMaintenance }),
    saveService: build.mutation<void, ServiceWithReceipts>({ queryFn: writing(saveService), ...changesMaintenance }),
    deleteService: build.mutation<void, string>({ queryFn: writing(deleteService), ...changesMaintenance }),
  }),
});

export const {
  useReadingFormQuery,
  useServiceFormQuery,
  useSaveReadingMutation,
  useDeleteReadingMutation,
  useSaveServiceMutation,
  useDeleteServiceMutation,
} = entriesApi;
