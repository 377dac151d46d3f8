import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import { dayOf, instantOn, plusDays, type Day } from '@/src/shared/day';

export const LEAD_DAYS = [7, 14, 30, 60];

const ALERT_HOUR = 9;
const CHOICES = ['expiresOn', 'remindEnabled', 'remindLeadDays'] as const;

/** What the driver sets in the form. */
export type ReminderChoice = Pick<VaultDocument, (typeof CHOICES)[number]>;
export type Reminder = ReminderChoice & Pick<VaultDocument, 'remindSetOn'>;

export const alertTime = (day: Day): Date => instantOn(day, ALERT_HOUR);

/** The `remindSetOn` to store on saving. Other edits keep it, so that they bring back no alert that has come. */
export function reminderSetOn(chosen: Partial<ReminderChoice>, stored: Reminder | undefined, now: Date): Day | null {
  const reminder = { ...stored, ...chosen };
  if (stored && CHOICES.every((name) => reminder[name] === stored[name])) return stored.remindSetOn;
  const today = dayOf(now);
  const isLeadDay = plusDays(today, reminder.remindLeadDays ?? 0) === reminder.expiresOn;
  // Set early on the lead day, it is in time for that morning, just like one set the day before.
  return isLeadDay && now < alertTime(today) ? plusDays(today, -1) : today;
}

/** The lead day and the expiry day, past ones too. A lead day that was missed moves to the day after saving. */
export function alertDays({ expiresOn, remindEnabled, remindLeadDays, remindSetOn }: Reminder): Day[] {
  if (!remindEnabled || !expiresOn) return [];
  const leadDay = plusDays(expiresOn, -remindLeadDays);
  const first = remindSetOn && leadDay <= remindSetOn ? plusDays(remindSetOn, 1) : leadDay;
  return first < expiresOn ? [first, expiresOn] : [expiresOn];
}

/** The alerts that would follow if the form were saved now. */
export function alertDaysAfterSaving(chosen: ReminderChoice, stored: Reminder | undefined, now: Date): Day[] {
  const remindSetOn = reminderSetOn(chosen, stored, now);
  return alertDays({ ...chosen, remindSetOn }).filter((day) => alertTime(day) > now);
}
