import { FlatList } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIST_VIRTUALIZATION } from '@/components/ui/listVirtualization';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { useReportsQuery } from '../../application/reportsApi';
import { PhotoIntakeStatus } from '../components/PhotoIntakeStatus';
import { ReportRow } from '../components/ReportRow';
import { useObserved } from '../hooks/useObserved';
import { usePhotoIntake } from '../hooks/usePhotoIntake';
import { useStartReport } from '../hooks/useStartReport';

export function AccidentsScreen() {
  const { t } = useLocalizer();
  const query = useReportsQuery();
  const contentStyle = useContentStyle();
  const { total, problem } = useObserved(usePhotoIntake().state);
  const newReport = { label: t('accidents.list.new'), icon: 'plus', onPress: useStartReport() } as const;
  // The empty state has the button itself.
  const headerButton = (query.data ? query.data.length > 0 : query.isError) && <Button compact {...newReport} />;

  return (
    <Screen layout="fixed" header={<TitleHeader title={t('accidents.list.title')} actions={headerButton} />}>
      <QueryView query={query}>
        {(reports) => (
          <FlatList
            {...LIST_VIRTUALIZATION}
            data={reports}
            renderItem={({ item }) => <ReportRow report={item} />}
            contentContainerStyle={contentStyle}
            ListHeaderComponent={total > 0 || problem ? PhotoIntakeStatus : null}
            ListEmptyComponent={
              <EmptyState
                icon="car-emergency"
                tone="blue"
                title={t('accidents.list.emptyTitle')}
                message={t('accidents.list.emptyMessage')}
                action={newReport}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
