import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import { plusDays, type Day } from '@/src/shared/day';

import { alertTime } from '../domain/alertDays';

/** "Tomorrow and Jan 27, around 9:00 AM". Android does not keep to the minute. */
export function whenAlertsCome([first, second]: Day[], today: Day, { t, format }: Localizer): string {
  if (!first) return t('reminders.when.over');
  const date = (day: Day) => format.day(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  const near = { [today]: t('reminders.when.today'), [plusDays(today, 1)]: t('reminders.when.tomorrow') };
  const values = { first: near[first] ?? date(first), time: format.time(alertTime(first)) };
  return second ? t('reminders.when.twice', { ...values, second: date(second) }) : t('reminders.when.once', values);
}
