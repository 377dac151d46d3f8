import { Row } from '@/components/ui/Row';
import { costOf } from '@/src/features/maintenance/domain/LogEntry';
import { Amount } from '@/src/features/maintenance/presentation/components/Amount';
import { serviceLook } from '@/src/features/maintenance/presentation/serviceLook';
import { odometerText, quantityText } from '@/src/features/maintenance/presentation/wording';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { dotted } from '@/src/shared/dotted';

import type { HistoryRow } from '../../domain/HistoryRow';
import { KIND_LOOKS } from '../looks';

export function EntryRow({ entry, withCost }: { entry: HistoryRow; withCost: boolean }) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { kind, work, date, odometer, unit, quantity, fuelUnit } = entry;
  const cost = withCost && costOf(entry);
  return (
    <Row
      {...(kind === 'service' ? serviceLook(work) : KIND_LOOKS[kind])}
      title={work || t(`transfer.kinds.${kind}`)}
      subtitle={dotted(
        date && format.day(date),
        unit && odometerText(localizer, odometer, unit),
        quantityText(localizer, { fuelQuantity: quantity, fuelUnit }),
      )}
      trailing={cost && <Amount text={format.money(cost)} />}
    />
  );
}
