import { WhenLoaded } from '@/components/ui/WhenLoaded';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useReportQuery } from '../../application/reportsApi';
import { Wizard } from '../components/Wizard';
import { useOwnPapers } from '../hooks/useOwnPapers';

export function ReportWizardScreen({ route }: ScreenProps<'ReportWizard'>) {
  // Asked for first, so that the vehicles are there when Scene is drawn.
  useOwnPapers();
  // `data` would still be the last report after this route is given another id.
  const { currentData, error, refetch } = useReportQuery(route.params.reportId);
  return (
    <WhenLoaded title="accidents.wizard.title" query={{ data: currentData, error, refetch }}>
      {(report) => <Wizard key={report.id} report={report} />}
    </WhenLoaded>
  );
}
