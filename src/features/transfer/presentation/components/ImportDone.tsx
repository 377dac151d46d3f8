import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useOpenMaintenance } from '@/src/features/maintenance/presentation/hooks/useOpenMaintenance';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { Problem } from '@/src/shared/problem';

import type { ImportResult } from '../../application/storeHistory';
import { rowsOf } from '../../domain/ImportPlan';
import { summarize } from '../../domain/summary';
import { FoundEntries } from './FoundEntries';
import { RowRemarks } from './RowRemarks';

interface ImportDoneProps {
  header: ReactNode;
  result: ImportResult;
  problem: Problem | null;
  onPickFile(): Promise<void>;
}

export function ImportDone({ header, result: { plan, vehicleIds }, problem, onPickFile }: ImportDoneProps) {
  const { t } = useLocalizer();
  const openMaintenance = useOpenMaintenance();
  const summary = summarize(rowsOf(plan));
  const title = t('transfer.done.title', { count: summary.count });
  const [vehicleId] = vehicleIds;
  useAnnouncement(title);
  return (
    <Screen
      header={header}
      footer={
        <>
          <ProblemBanner error={problem} />
          <Button variant="text" label={t('transfer.done.another')} onPress={onPickFile} />
          {!!vehicleId && (
            <Button
              label={t('transfer.done.view')}
              onPress={() => openMaintenance(vehicleId, summary.service.count > 0 ? 'service' : 'mileage')}
            />
          )}
        </>
      }
    >
      <EmptyState icon="check-circle" tone="green" title={title} message={t('transfer.done.message')} />
      {summary.count > 0 && <FoundEntries summary={summary} withCosts />}
      <RowRemarks plan={plan} />
    </Screen>
  );
}
