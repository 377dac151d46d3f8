import { listInsurerReminders } from '@/src/features/accidents/data/statusRepository';
import { reading, vaultApi } from '@/src/infrastructure/store/vaultApi';

import { readPapers, type Papers } from '../data/reminderRepository';
import type { ReminderRecords } from '../domain/deriveAlerts';

// Apart, so that each autosave of a report costs one small read.
export const remindersApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    papersToRemindOf: build.query<Papers, void>({
      queryFn: reading(readPapers),
      providesTags: ['Vehicles', 'Documents'],
    }),
    reportsToRemindOf: build.query<ReminderRecords['reports'], void>({
      queryFn: reading(listInsurerReminders),
      providesTags: ['Reports'],
    }),
  }),
});

export const { usePapersToRemindOfQuery, useReportsToRemindOfQuery } = remindersApi;
