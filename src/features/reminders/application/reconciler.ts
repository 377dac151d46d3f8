import type { Device } from '@/src/infrastructure/device/Device';
import type { LocalNotification } from '@/src/infrastructure/device/system';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import type { Vault, VaultContext } from '@/src/infrastructure/vault/Vault';
import { createQueue, ignore } from '@/src/shared/queue';

import { listNotificationIds, updateNotificationIds } from '../data/reminderRepository';
import { targetText } from '../domain/AlertTarget';
import { deriveAlerts, type ReminderRecords } from '../domain/deriveAlerts';

// The system has one list, and work on it can outlast a lock or the vault itself.
const enqueue = createQueue();

async function storeNotificationIds(vault: Vault, alerts: LocalNotification[]) {
  const changes = (await vault.read(listNotificationIds)).flatMap(({ id, notificationId }) => {
    const own = alerts.filter(({ target }) => target === targetText({ kind: 'document', id }));
    const ids = own.map((alert) => alert.id).join(',') || null;
    return ids === notificationId ? [] : [{ id, notificationId: ids }];
  });
  if (changes.length === 0) return;
  await vault.write((sql) => updateNotificationIds(sql, changes));
}

/**
 * Gives a function that makes the system's list match the records. It does all it can, then rejects if a call failed.
 * Android's list can hold dead alarms, so each reconciler trusts only what it scheduled itself: make one per unlock.
 */
export function createReconciler({ device: { notifier, clock }, vault }: VaultContext) {
  const armed = new Map<string, string>();

  return (records: ReminderRecords, localizer: Localizer) =>
    enqueue(async () => {
      await notifier.prepare(localizer.t('reminders.channel'));
      const { granted } = await notifier.permission();
      const listed = new Set(await notifier.scheduledIds());
      const alerts = deriveAlerts(records, localizer, clock.now(), listed);

      async function arm(alert: LocalNotification) {
        // What iOS was given without permission may never come.
        const version = JSON.stringify([alert, granted]);
        if (alert.at <= clock.now() || (listed.has(alert.id) && armed.get(alert.id) === version)) return;
        await notifier.schedule(alert);
        listed.add(alert.id);
        armed.set(alert.id, version);
      }

      const unwanted = [...listed].filter((id) => !alerts.some((alert) => alert.id === id));
      const canceled = await Promise.allSettled(unwanted.map((id) => notifier.cancel(id)));
      const scheduled = await Promise.allSettled(alerts.map(arm));
      // The ids follow from the records, so a full disk loses nothing here.
      await storeNotificationIds(
        vault,
        alerts.filter(({ id }) => listed.has(id)),
      ).catch(ignore);

      const failure = [...canceled, ...scheduled].find((outcome) => outcome.status === 'rejected');
      if (failure && granted) throw failure.reason;
    });
}

/** Those still to come, and those in the notification tray. */
export const removeEveryAlert = ({ notifier }: Device) =>
  enqueue(async () => {
    await Promise.allSettled((await notifier.scheduledIds()).map((id) => notifier.cancel(id)));
    await notifier.dismissDelivered();
  });
