import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { readHistoryOutline } from '../data/historyRepository';
import type { History } from '../domain/History';

export const historyApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    historyOutline: build.query<Omit<History, 'services'>, string>({
      queryFn: reading(readHistoryOutline),
      providesTags: ['Maintenance', 'Vehicles'],
    }),
  }),
});

export const { useHistoryOutlineQuery } = historyApi;
