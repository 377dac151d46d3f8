import { coverGap } from '@/src/features/documents/domain/renewals';
import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { plusDays, type Day } from '@/src/shared/day';

import { alertTime, type ReminderChoice } from '../domain/alertDays';

/** "Tomorrow and Jan 27, around 9:00 AM". Android does not keep to the minute. */
export function whenAlertsCome([first, second]: Day[], today: Day, { t, format }: Localizer): string {
  if (!first) return t('reminders.when.over');
  const date = (day: Day) => format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  const near = { [today]: t('reminders.when.today'), [plusDays(today, 1)]: t('reminders.when.tomorrow') };
  const unbrokenTime = format.time(alertTime(first)).replace(/\s/g, '\u00a0');
  const values = { first: near[first] ?? date(first), time: unbrokenTime };
  return second ? t('reminders.when.twice', { ...values, second: date(second) }) : t('reminders.when.once', values);
}

export function reasonForSilence(chosen: ReminderChoice, renewal?: VaultDocument, vehicle?: Vehicle): StringKey | null {
  if (!chosen.remindEnabled) return 'reminders.when.off';
  if (!chosen.expiresOn) return 'reminders.when.noExpiry';
  if (vehicle && !isActive(vehicle)) return 'reminders.when.archived';
  return renewal && !coverGap(chosen, renewal) ? 'reminders.when.renewed' : null;
}
