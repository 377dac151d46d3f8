import { FlatList, StyleSheet } from 'react-native';

import { Deferred } from '@/components/ui/Deferred';
import { LIST_VIRTUALIZATION } from '@/components/ui/listVirtualization';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { BackupNudge } from '@/src/features/backup/presentation/components/BackupNudge';
import { UnfinishedBackup } from '@/src/features/backup/presentation/components/UnfinishedBackup';
import { neededPapers } from '@/src/features/documents/domain/papers';
import { standingsOn } from '@/src/features/documents/domain/renewals';
import { ExpiryCard } from '@/src/features/documents/presentation/components/ExpiryCard';
import { MissingPapers } from '@/src/features/documents/presentation/components/MissingPapers';
import { ContinueCards } from '@/src/features/lock/presentation/components/ContinueCards';
import { ServiceDueCard } from '@/src/features/maintenance/presentation/components/ServiceDueCard';
import { PinningTip } from '@/src/features/traffic-stop/presentation/components/PinningTip';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { spacing } from '@/src/infrastructure/theme/tokens';

import type { Garage } from '../../domain/Garage';
import { isActive } from '../../domain/Vehicle';
import { ArchivedVehicles } from './ArchivedVehicles';
import { VehicleCard } from './VehicleCard';

export function VehicleList({ vehicles, documents }: Garage) {
  const { t } = useLocalizer();
  const contentStyle = useContentStyle({ fab: true });
  const standings = standingsOn(documents, useToday());
  const active = vehicles.filter(isActive);
  const only = active.length === 1 ? active[0] : undefined;

  return (
    <FlatList
      {...LIST_VIRTUALIZATION}
      data={active}
      initialNumToRender={4}
      renderItem={({ item }) => <VehicleCard vehicle={item} standings={standings} />}
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={styles.stack}
      ListHeaderComponent={
        <>
          <ContinueCards />
          <UnfinishedBackup />
          <ExpiryCard standings={standings} vehicles={active} />
          <Deferred>
            <ServiceDueCard />
          </Deferred>
          <SectionHeading title={t('vehicles.yours')} />
        </>
      }
      ListFooterComponentStyle={styles.stack}
      ListFooterComponent={
        <>
          {only && <MissingPapers papers={neededPapers(standings, only.id)} />}
          <Deferred>
            {documents.length > 0 && <PinningTip />}
            <BackupNudge />
          </Deferred>
          <ArchivedVehicles vehicles={vehicles.filter((vehicle) => !isActive(vehicle))} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
