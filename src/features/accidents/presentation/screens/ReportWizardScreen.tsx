import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useReportQuery } from '../../application/reportsApi';
import { Wizard } from '../components/Wizard';
import { useOwnPapers } from '../hooks/useOwnPapers';

export function ReportWizardScreen({ route }: ScreenProps<'ReportWizard'>) {
  const { t } = useLocalizer();
  // Asked for first, so that the vehicles are there when Scene is drawn.
  useOwnPapers();
  const query = useReportQuery(route.params.reportId);
  const report = query.currentData;
  if (report) return <Wizard key={report.id} report={report} />;
  return (
    <Screen header={<BarHeader title={t('accidents.wizard.title')} leading="close" />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
