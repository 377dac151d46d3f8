import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import type { DistanceUnit } from '@/src/shared/distance';

import { economyOf, type Stretch } from '../domain/economy';
import { costOf, type LogEntry, type Reading } from '../domain/LogEntry';

export const spoken = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(', ');

export const odometerText = ({ format }: Localizer, odometer: number | null, unit: DistanceUnit) =>
  odometer === null ? null : format.distance(odometer, unit);

export function costText({ format }: Localizer, entry: LogEntry) {
  const cost = costOf(entry);
  return cost && format.money(cost);
}

export const quantityText = (
  { t, format }: Localizer,
  { fuelQuantity, fuelUnit }: Pick<Reading, 'fuelQuantity' | 'fuelUnit'>,
) =>
  fuelQuantity && fuelUnit
    ? t(`maintenance.fuel.quantities.${fuelUnit}`, { value: format.number(fuelQuantity, 2) })
    : null;

export function economyText({ t, format }: Localizer, stretch: Stretch, unit: DistanceUnit) {
  const { measure, value } = economyOf(stretch, unit);
  return t(`maintenance.fuel.economy.${measure}`, { value: format.number(value, 1) });
}
