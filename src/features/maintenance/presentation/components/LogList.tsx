import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LIST_VIRTUALIZATION } from '@/components/ui/listVirtualization';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useContentStyle } from '@/components/ui/useContentStyle';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { useMaintenanceLogInfiniteQuery } from '../../application/logApi';
import { yearOf } from '../../domain/spending';
import type { Section } from '../sections';
import { EmptySection } from './EmptySection';
import { LogCard } from './LogCard';
import { OverviewCard } from './OverviewCard';
import { ScheduleList } from './ScheduleList';

interface LogListProps {
  vehicle: Vehicle;
  section: Section;
  /** Scroll with the list, and keep their focus when the section changes. */
  children: ReactNode;
}

export function LogList({ vehicle, section, children }: LogListProps) {
  const { t } = useLocalizer();
  const log = useMaintenanceLogInfiniteQuery(section === 'schedule' ? skipToken : { vehicleId: vehicle.id, section });
  const rows = log.currentData?.pages.flat() ?? [];
  const retry = { label: t('common.retry'), onPress: log.refetch };
  return (
    <FlatList
      {...LIST_VIRTUALIZATION}
      data={rows}
      initialNumToRender={4}
      contentContainerStyle={[useContentStyle({ fab: true }), styles.list]}
      onEndReached={() => log.hasNextPage && log.fetchNextPage()}
      ListHeaderComponent={
        <View style={styles.block}>
          {children}
          {section !== 'schedule' && <OverviewCard vehicle={vehicle} section={section} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={styles.block}>
          {!rows[index - 1]?.date.startsWith(yearOf(item.date)) && <SectionHeading title={yearOf(item.date)} />}
          <LogCard entry={item} unit={vehicle.unit} />
        </View>
      )}
      ListEmptyComponent={
        section === 'schedule' ? (
          <ScheduleList vehicle={vehicle} />
        ) : (
          <QueryView query={{ ...log, data: log.currentData }}>
            {() => <EmptySection vehicleId={vehicle.id} section={section} />}
          </QueryView>
        )
      }
      ListFooterComponent={<ProblemBanner error={rows.length > 0 && log.error} action={retry} />}
    />
  );
}

const styles = StyleSheet.create({
  // A gap is not part of any row's measured height, so the list would misplace the rows that it unmounts.
  list: { gap: 0 },
  block: { gap: spacing.md, paddingBottom: spacing.md },
});
