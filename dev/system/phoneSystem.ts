import type { Clock } from '@/src/infrastructure/device/system';

import { createAuthenticator } from './authenticator';
import { createLifecycle } from './lifecycle';
import { createLocator } from './locator';
import { createNotifications } from './notifications';
import { createPermissions } from './permissions';
import type { PermissionName, PhoneStore } from './phoneState';

/** What differs between Jest and the browser: how time passes, and who answers the system's questions. */
interface Surroundings {
  realTime(): number;
  askToAuthenticate(message: string): Promise<boolean>;
  askPermission(name: PermissionName): Promise<boolean>;
}

/** The system services of a stand-in phone, and the levers that move them. */
export function createPhoneSystem(store: PhoneStore, surroundings: Surroundings) {
  const app = createLifecycle();
  const clock: Clock = { now: () => new Date(surroundings.realTime() + store.get().clockOffset) };
  const permissions = createPermissions(store, surroundings.askPermission);
  const notifications = createNotifications(store, clock, permissions);

  function moveClock(seconds: number): void {
    store.update({ clockOffset: store.get().clockOffset + Math.round(seconds * 1000) });
    notifications.deliverDue();
  }

  return {
    services: {
      clock,
      lifecycle: app.lifecycle,
      notifier: notifications.notifier,
      authenticator: createAuthenticator(store, app, surroundings.askToAuthenticate),
      locator: createLocator(store, permissions),
    },
    permissions,
    scheduledNotifications: notifications.deliverDue,
    tapNotification: notifications.tap,
    moveClock,
    setClock: (to: Date | string | number) => moveClock((new Date(to).getTime() - clock.now().getTime()) / 1000),
    setPresence: app.setPresence,
    forgetApp() {
      app.restart();
      notifications.dropListeners();
    },
  };
}

export type PhoneSystem = ReturnType<typeof createPhoneSystem>;
