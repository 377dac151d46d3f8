import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { SheetOption } from '@/components/ui/SheetOption';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { convertDistance, type DistanceUnit } from '@/src/shared/distance';

import type { UnitChange } from '../../application/storeVehicle';

export interface UnitQuestion {
  from: DistanceUnit;
  to: DistanceUnit;
  /** The vehicle's own mileage, to show what each answer does. */
  example: number;
  onAnswer(change: UnitChange | 'cancel'): void;
}

export function UnitChangeSheet({ from, to, example, onAnswer }: UnitQuestion) {
  const { t, format } = useLocalizer();
  const becomes = (distance: number) =>
    t('vehicles.unitChange.becomes', { before: format.distance(example, from), after: format.distance(distance, to) });
  return (
    <Sheet visible title={t('vehicles.unitChange.title')} onClose={() => onAnswer('cancel')}>
      <AppText variant="note" color="secondary">
        {t('vehicles.unitChange.message')}
      </AppText>
      <SheetOption
        icon="swap-horizontal"
        tone="blue"
        title={t('vehicles.unitChange.convert')}
        subtitle={becomes(convertDistance(example, from, to))}
        onPress={() => onAnswer('convert')}
      />
      <SheetOption
        icon="tag"
        tone="gray"
        title={t('vehicles.unitChange.relabel')}
        subtitle={becomes(example)}
        onPress={() => onAnswer('relabel')}
      />
    </Sheet>
  );
}
