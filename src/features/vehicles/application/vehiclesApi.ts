import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { readGarage } from '../data/garageRepository';
import { deleteVehicle, setArchived } from '../data/vehicleRepository';
import type { Garage } from '../domain/Garage';

export const vehiclesApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    // Stays cached while the vault is open, so screens that list vehicles or documents need no query of their own.
    garage: build.query<Garage, void>({ queryFn: reading(readGarage), providesTags: ['Vehicles', 'Documents'] }),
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

export const { useGarageQuery, useSetArchivedMutation, useDeleteVehicleMutation } = vehiclesApi;
