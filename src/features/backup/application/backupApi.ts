import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { readBackupStatus } from '../data/statusRepository';
import type { BackupStatus } from '../domain/nudge';

const backupApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    backupStatus: build.query<BackupStatus, void>({
      queryFn: reading(readBackupStatus),
      providesTags: ['Settings', 'Vehicles', 'Documents', 'Maintenance', 'Reports'],
    }),
  }),
});

export const { useBackupStatusQuery } = backupApi;
