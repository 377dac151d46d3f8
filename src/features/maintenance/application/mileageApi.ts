import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { currentMileage } from '../data/mileageRepository';
import { findNeighbours } from '../data/odometerRepository';
import type { LogEntry } from '../domain/LogEntry';
import type { Neighbours } from '../domain/odometerWarning';

export const mileageApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    currentMileage: build.query<number | null, string>({
      queryFn: reading(currentMileage),
      providesTags: ['Maintenance'],
    }),
    odometerNeighbours: build.query<Neighbours, Pick<LogEntry, 'id' | 'vehicleId' | 'date'>>({
      queryFn: reading(findNeighbours),
    }),
  }),
});

export const { useCurrentMileageQuery, useLazyOdometerNeighboursQuery } = mileageApi;
