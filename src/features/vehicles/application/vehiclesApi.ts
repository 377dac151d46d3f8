import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { deleteVehicle, getVehicle, listVehicles, setArchived } from '../data/vehicleRepository';
import type { Vehicle } from '../domain/Vehicle';

export const vehiclesApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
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

export const { useVehiclesQuery, useVehicleQuery, useSetArchivedMutation, useDeleteVehicleMutation } = vehiclesApi;
