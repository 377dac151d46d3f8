import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';

import { DAYS_A_MONTH, type DueService, type RankedService } from '../domain/due';
import { spoken } from './wording';

/** Further off, months say more than days. */
const COUNTDOWN_DAYS = 60;

/** As in "Every 5,000 mi or 6 months". */
export function intervalText({ t, format }: Localizer, { schedule, vehicle }: DueService) {
  const { everyDistance, everyMonths: count } = schedule;
  const distance = format.distance(everyDistance ?? 0, vehicle.unit);
  if (count === null) return t('maintenance.schedule.every.distance', { distance });
  return t(`maintenance.schedule.every.${everyDistance === null ? 'months' : 'either'}`, { distance, count });
}

/** As in "Due in 480 mi". */
export function standingText({ t, format }: Localizer, { standing, vehicle }: RankedService) {
  if (!standing) return t('maintenance.due.needsMileage');
  const { by, left } = standing;
  if (by === 'distance') {
    if (left === 0) return t('maintenance.due.now');
    const distance = format.distance(Math.abs(left), vehicle.unit);
    return t(left < 0 ? 'maintenance.due.distanceOver' : 'maintenance.due.inDistance', { distance });
  }
  if (left === 0) return t('maintenance.due.today');
  if (left > COUNTDOWN_DAYS) return t('maintenance.due.inMonths', { count: Math.round(left / DAYS_A_MONTH) });
  return t(left < 0 ? 'maintenance.due.daysOver' : 'maintenance.due.inDays', { count: Math.abs(left) });
}

/** As in "At 34,711 mi or on Jun 12, 2027". */
export function limitsText({ t, format }: Localizer, { due, vehicle }: DueService) {
  const date = due.date && format.day(due.date);
  if (due.odometer === null) return date && t('maintenance.due.limits.date', { date });
  const distance = format.distance(due.odometer, vehicle.unit);
  return date
    ? t('maintenance.due.limits.either', { distance, date })
    : t('maintenance.due.limits.distance', { distance });
}

/** Returns the accessibility label of a due service's row: its type, `subtitle` and status. */
export function formatDueServiceLabel({ t }: Localizer, { schedule, standing }: RankedService, subtitle: string) {
  return spoken(schedule.serviceType, subtitle, standing && t(`maintenance.due.status.${standing.status}`));
}
