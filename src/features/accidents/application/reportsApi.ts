import { reading, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { deleteReport, readReport } from '../data/reportRepository';
import { markReady, markShared, setInsurerReminder, undoShared, type InsurerReminder } from '../data/statusRepository';
import type { Report } from '../domain/Report';

export const reportsApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    // Not kept, so that a screen never opens on a copy from before the last edit.
    report: build.query<Report, string>({
      queryFn: reading(readReport),
      providesTags: ['Reports'],
      keepUnusedDataFor: 0,
    }),
    deleteReport: build.mutation<void, string>({ queryFn: writing(deleteReport), invalidatesTags: ['Reports'] }),
    markReady: build.mutation<void, string>({ queryFn: writing(markReady), invalidatesTags: ['Reports'] }),
    markShared: build.mutation<void, string>({ queryFn: writing(markShared), invalidatesTags: ['Reports'] }),
    undoShared: build.mutation<void, string>({ queryFn: writing(undoShared), invalidatesTags: ['Reports'] }),
    setInsurerReminder: build.mutation<void, InsurerReminder>({
      queryFn: writing(setInsurerReminder),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useReportQuery,
  useDeleteReportMutation,
  useMarkReadyMutation,
  useMarkSharedMutation,
  useUndoSharedMutation,
  useSetInsurerReminderMutation,
} = reportsApi;
