import { listInsurerReminders } from '@/src/features/accidents/data/statusRepository';
import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import type { ReminderRecords } from '../domain/deriveAlerts';

export const remindersApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    reportsToRemindOf: build.query<ReminderRecords['reports'], void>({
      queryFn: reading(listInsurerReminders),
      providesTags: ['Reports'],
    }),
  }),
});

export const { useReportsToRemindOfQuery } = remindersApi;
