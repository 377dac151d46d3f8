import { listDocuments } from '@/src/features/documents/data/documentRepository';
import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { deleteVehicle, getVehicle, listVehicles, setArchived } from '../data/vehicleRepository';
import type { Garage } from '../domain/Garage';
import type { Vehicle } from '../domain/Vehicle';

export const vehiclesApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    // The Vault tab keeps this loaded, so a vehicle's page and the quick actions open without a read.
    garage: build.query<Garage, void>({
      queryFn: reading(async (sql) => ({
        vehicles: await listVehicles(sql, { withArchived: true }),
        documents: await listDocuments(sql),
      })),
      providesTags: ['Vehicles', 'Documents'],
    }),
    vehicles: build.query<Vehicle[], { withArchived: boolean } | void>({
      queryFn: reading((sql, options) => listVehicles(sql, options ?? {})),
      providesTags: ['Vehicles'],
    }),
    vehicle: build.query<Vehicle, string>({ queryFn: reading(getVehicle), providesTags: ['Vehicles'] }),
    setArchived: build.mutation<void, { id: string; archived: boolean }>({
      queryFn: writing(setArchived),
      invalidatesTags: ['Vehicles'],
    }),
    deleteVehicle: build.mutation<void, string>({
      queryFn: writing(deleteVehicle),
      invalidatesTags: ['Vehicles', 'Documents', 'Maintenance'],
    }),
  }),
});

export const { useGarageQuery, useVehiclesQuery, useVehicleQuery, useSetArchivedMutation, useDeleteVehicleMutation } =
  vehiclesApi;
