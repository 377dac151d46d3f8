import { WhenLoaded } from '@/components/ui/WhenLoaded';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useReportQuery } from '../../application/reportsApi';
import { Wizard } from '../components/Wizard';

export function ReportWizardScreen({ route }: ScreenProps<'ReportWizard'>) {
  // `data` would still be the last report after this route is given another id.
  const { currentData, error, refetch } = useReportQuery(route.params.reportId);
  return (
    <WhenLoaded title="accidents.wizard.title" query={{ data: currentData, error, refetch }}>
      {(report) => <Wizard key={report.id} report={report} />}
    </WhenLoaded>
  );
}
