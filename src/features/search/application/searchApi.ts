import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { searchVault, type Search, type SearchResults } from '../data/searchRepository';

export const searchApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    search: build.query<SearchResults, Search>({
      queryFn: reading(searchVault),
      providesTags: ['Vehicles', 'Documents', 'Maintenance', 'Reports'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useSearchQuery } = searchApi;
