import { reading, running, vaultApi, writing } from '@/src/infrastructure/store/vaultApi';

import { deleteReport, listReports, readReport } from '../data/reportRepository';
import { markReady, setInsurerReminder, undoShared, type InsurerReminder } from '../data/statusRepository';
import type { Report, ReportSummary } from '../domain/Report';
import { startReport } from './startReport';

export const reportsApi = vaultApi.injectEndpoints({
  endpoints: (build) => ({
    reports: build.query<ReportSummary[], void>({ queryFn: reading(listReports), providesTags: ['Reports'] }),
    // Not kept, so that a screen never opens on a copy from before the last edit.
    report: build.query<Report, string>({
      queryFn: reading(readReport),
      providesTags: ['Reports'],
      keepUnusedDataFor: 0,
    }),
    startReport: build.mutation<string, void>({ queryFn: running(startReport), invalidatesTags: ['Reports'] }),
    deleteReport: build.mutation<void, string>({ queryFn: writing(deleteReport), invalidatesTags: ['Reports'] }),
    markReady: build.mutation<void, string>({ queryFn: writing(markReady), invalidatesTags: ['Reports'] }),
    undoShared: build.mutation<void, string>({ queryFn: writing(undoShared), invalidatesTags: ['Reports'] }),
    setInsurerReminder: build.mutation<void, InsurerReminder>({
      queryFn: writing(setInsurerReminder),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useReportsQuery,
  useReportQuery,
  useStartReportMutation,
  useDeleteReportMutation,
  useMarkReadyMutation,
  useUndoSharedMutation,
  useSetInsurerReminderMutation,
} = reportsApi;
