import { typeLabel } from '@/src/features/documents/domain/labels';
import { documentsEndingCover } from '@/src/features/documents/domain/renewals';
import type { VaultDocument } from '@/src/features/documents/domain/VaultDocument';
import type { DueService } from '@/src/features/maintenance/domain/due';
import { isActive, type Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import type { LocalNotification } from '@/src/infrastructure/device/system';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import { dayOf, daysBetween, type Day } from '@/src/shared/day';

import { alertDays, alertTime } from './alertDays';
import { targetText } from './AlertTarget';

/** iOS keeps 64 and drops the rest. */
export const MOST_ALERTS = 60;

export interface ReminderRecords {
  vehicles: Vehicle[];
  documents: VaultDocument[];
  services: DueService[];
  reports: { reportId: string; day: Day }[];
}

type Wording = Pick<Localizer, 't' | 'format'>;

const morningOf = (recordId: string, day: Day) => ({ id: `${recordId}@${day}`, at: alertTime(day) });

function documentAlerts(document: VaultDocument, { t, format }: Wording): LocalNotification[] {
  const { id, type, expiresOn } = document;
  if (!expiresOn) return [];
  const kind = t(type === 'other' ? 'reminders.alert.someDocument' : typeLabel(type));
  return alertDays(document).map((day) => ({
    ...morningOf(id, day),
    title:
      day === expiresOn
        ? t('reminders.alert.expiresToday', { kind })
        : t('reminders.alert.expiresIn', { kind, count: daysBetween(day, expiresOn) }),
    body: t('reminders.alert.validThrough', { day: format.day(expiresOn, 'long') }),
    target: targetText({ kind: 'document', id }),
  }));
}

function serviceAlerts({ schedule, vehicle, due }: DueService, { t }: Wording): LocalNotification[] {
  if (!schedule.remindEnabled || !due.day || !isActive(vehicle)) return [];
  const reason = due.estimated ? 'serviceLikely' : 'serviceDue';
  return [
    {
      ...morningOf(schedule.id, due.day),
      title: t(`reminders.alert.${reason}.title`),
      body: t(`reminders.alert.${reason}.body`),
      target: targetText({ kind: 'vehicleSchedule', id: vehicle.id }),
    },
  ];
}

const insurerAlert = ({ reportId, day }: ReminderRecords['reports'][number], { t }: Wording): LocalNotification => ({
  ...morningOf(reportId, day),
  title: t('reminders.alert.insurer.title'),
  body: t('reminders.alert.insurer.body'),
  target: targetText({ kind: 'report', id: reportId }),
});

/**
 * The nearest alerts that the records call for, soonest first. Their text holds nothing that the driver typed.
 * Android can deliver late, so one of this morning's counts for as long as its id is among the `undelivered`.
 */
export function deriveAlerts(
  { vehicles, documents, services, reports }: ReminderRecords,
  wording: Wording,
  now: Date,
  undelivered: ReadonlySet<string> = new Set(),
): LocalNotification[] {
  const today = dayOf(now);
  const driven = new Set(vehicles.filter(isActive).map(({ id }) => id));
  const expiring = documentsEndingCover(documents).filter(({ vehicleId }) => !vehicleId || driven.has(vehicleId));
  return [
    ...expiring.flatMap((document) => documentAlerts(document, wording)),
    ...services.flatMap((service) => serviceAlerts(service, wording)),
    ...reports.map((report) => insurerAlert(report, wording)),
  ]
    .filter(({ id, at }) => at > now || (undelivered.has(id) && dayOf(at) === today))
    .sort((a, b) => a.at.getTime() - b.at.getTime() || (a.id < b.id ? -1 : 1))
    .slice(0, MOST_ALERTS);
}
