import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { changeSettings, readSettings } from '../data/settingsRepository';
import type { Settings } from '../domain/Settings';

export const settingsApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    settings: build.query<Settings, void>({ queryFn: reading(readSettings), providesTags: ['Settings'] }),
    changeSettings: build.mutation<void, Partial<Settings>>({
      queryFn: writing(changeSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useSettingsQuery, useChangeSettingsMutation } = settingsApi;
