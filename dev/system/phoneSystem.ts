import type { AppLifecycle, AppPresence, Clock } from '@/src/infrastructure/device/system';

import { createAuthenticator } from './authenticator';
import { createLocator } from './locator';
import { createNotifications } from './notifications';
import { createObservable } from './observable';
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
  const app = createObservable<{ presence: AppPresence }>({ presence: 'active' });
  const clock: Clock = { now: () => new Date(surroundings.realTime() + store.get().clockOffset) };
  const permissions = createPermissions(store, surroundings.askPermission);
  const notifications = createNotifications(store, clock, permissions);
  const lifecycle: AppLifecycle = {
    current: () => app.get().presence,
    onChange: (listener) => app.subscribe(({ presence }) => listener(presence)),
  };

  function moveClock(seconds: number): void {
    store.update({ clockOffset: store.get().clockOffset + Math.round(seconds * 1000) });
    notifications.deliverDue();
  }

  return {
    services: {
      clock,
      lifecycle,
      notifier: notifications.notifier,
      authenticator: createAuthenticator(store, app, surroundings.askToAuthenticate),
      locator: createLocator(store, permissions),
    },
    permissions,
    scheduledNotifications: notifications.deliverDue,
    tapNotification: notifications.tap,
    moveClock,
    setClock: (to: Date | string | number) => moveClock((new Date(to).getTime() - clock.now().getTime()) / 1000),
    setPresence(presence: AppPresence) {
      if (presence !== app.get().presence) app.update({ presence });
    },
    forgetApp() {
      app.dropListeners();
      notifications.dropListeners();
      app.update({ presence: 'active' });
    },
  };
}

export type PhoneSystem = ReturnType<typeof createPhoneSystem>;
