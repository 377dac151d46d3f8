import { type ChipStatus, StatusChip } from '@/components/ui/StatusChip';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { DueStatus } from '../../domain/due';

const CHIPS: Record<DueStatus, ChipStatus> = { overdue: 'expired', soon: 'expiring', onTrack: 'valid' };

export function DueChip({ status }: { status: DueStatus }) {
  const { t } = useLocalizer();
  return <StatusChip status={CHIPS[status]} label={t(`maintenance.due.status.${status}`)} />;
}
