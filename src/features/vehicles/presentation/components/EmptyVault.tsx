import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { BackupNudge } from '@/src/features/backup/presentation/components/BackupNudge';
import { RestoreButton } from '@/src/features/backup/presentation/components/RestoreButton';
import { UnfinishedBackup } from '@/src/features/backup/presentation/components/UnfinishedBackup';
import { paperOf } from '@/src/features/documents/domain/papers';
import { standingsOn } from '@/src/features/documents/domain/renewals';
import { PaperRow } from '@/src/features/documents/presentation/components/PaperRow';
import { ContinueCards } from '@/src/features/lock/presentation/components/ContinueCards';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';

import type { Garage } from '../../domain/Garage';
import { ArchivedVehicles } from './ArchivedVehicles';

/** No vehicle is in use. The license and archived vehicles outlast that, and stay within reach. */
export function EmptyVault({ vehicles: archived, documents, onAdd }: Garage & { onAdd(): void }) {
  const { t } = useLocalizer();
  const license = paperOf(standingsOn(documents, useToday()), 'license', null);
  const isFirst = archived.length === 0;
  return (
    <>
      <ContinueCards />
      <UnfinishedBackup />
      {license.standing && (
        <RowGroup>
          <PaperRow paper={license} />
        </RowGroup>
      )}
      <EmptyState
        icon="car-side"
        title={t(isFirst ? 'vehicles.empty.title' : 'vehicles.empty.allArchived')}
        message={t('vehicles.empty.message')}
        action={{ icon: 'plus', label: t(isFirst ? 'vehicles.empty.action' : 'vehicles.add'), onPress: onAdd }}
      >
        {isFirst && <RestoreButton />}
      </EmptyState>
      <ArchivedVehicles vehicles={archived} />
      <BackupNudge />
    </>
  );
}
