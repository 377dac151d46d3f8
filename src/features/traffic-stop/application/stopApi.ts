import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { readStop } from '../data/stopRepository';
import type { Stop } from '../domain/stopCards';

const stopApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    stop: build.query<Stop, string | undefined>({
      queryFn: reading(readStop),
      providesTags: ['Vehicles', 'Documents'],
    }),
  }),
});

export const { useStopQuery } = stopApi;
