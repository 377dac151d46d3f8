import type { Clock, Notifier } from '@/src/infrastructure/device/system';

import type { Permissions } from './permissions';
import type { PhoneStore, StoredNotification } from './phoneState';

const without = (list: StoredNotification[], id: string) => list.filter((entry) => entry.id !== id);

export function createNotifications(store: PhoneStore, clock: Clock, permissions: Permissions) {
  const listeners = new Set<(target: string) => void>();
  let unreportedTarget: string | null = null;

  /** Moves what has come due into the tray, or drops it where the app may not notify. Gives the rest. */
  function deliverDue(): StoredNotification[] {
    const { scheduled, delivered } = store.get();
    const due = scheduled.filter(({ at }) => at <= clock.now().getTime());
    if (due.length > 0) {
      const shown = permissions.check('notifications').granted ? due : [];
      store.update({ scheduled: scheduled.slice(due.length), delivered: [...delivered, ...shown] });
    }
    return store.get().scheduled;
  }

  function tap(id: string): void {
    const { scheduled, delivered } = store.get();
    const tapped = [...delivered, ...scheduled].find((entry) => entry.id === id);
    if (!tapped) throw new Error(`There is no notification ${id}`);
    store.update({ delivered: without(delivered, id) });
    if (listeners.size === 0) unreportedTarget = tapped.target;
    for (const listener of [...listeners]) listener(tapped.target);
  }

  const notifier: Notifier = {
    prepare: async () => {},
    permission: async () => permissions.check('notifications'),
    requestPermission: () => permissions.request('notifications'),
    scheduledIds: async () => deliverDue().map(({ id }) => id),
    async schedule(notification) {
      if (notification.at <= clock.now()) throw new Error('The trigger date must be in the future');
      const added = { ...notification, at: notification.at.getTime() };
      store.update({ scheduled: [...without(deliverDue(), added.id), added].sort((a, b) => a.at - b.at) });
    },
    cancel: async (id) => store.update({ scheduled: without(deliverDue(), id) }),
    dismissDelivered: async () => store.update({ scheduled: deliverDue(), delivered: [] }),
    onOpened(listener) {
      listeners.add(listener);
      const target = unreportedTarget;
      unreportedTarget = null;
      if (target !== null) listener(target);
      return () => void listeners.delete(listener);
    },
  };

  return { notifier, deliverDue, tap, dropListeners: () => listeners.clear() };
}
