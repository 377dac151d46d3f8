import { useEffect } from 'react';

import { useScreenForm } from '@/components/form/useScreenForm';
import { useKept } from '@/src/infrastructure/navigation/useRouteMemory';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { createReportDraft, type ReportDraft } from '../../application/ReportDraft';
import { fieldsOf } from '../../domain/fieldsOf';
import { contentSchema, type Report } from '../../domain/Report';
import { useRefreshReports } from './useRefreshReports';

export function useReportDraft(report: Report): ReportDraft {
  const services = useServices();
  const refreshReports = useRefreshReports();
  const form = useScreenForm(contentSchema, fieldsOf(contentSchema, report));
  const draft = useKept(
    'draft',
    () => createReportDraft(services, report, form),
    ({ close }) => {
      close();
      // Other screens read the report again now, not on each keystroke.
      refreshReports();
    },
  );
  useEffect(() => draft.adoptPhotos(report.photos), [draft, report.photos]);
  return draft;
}
