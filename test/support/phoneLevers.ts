import type { Page } from '@playwright/test';

import type {
  GpsBehavior,
  PermissionName,
  PermissionStatus,
  PhoneState,
  StoredNotification,
} from '@/dev/system/phoneState';
import type { AppPresence } from '@/src/infrastructure/device/system';

const withDates = (list: StoredNotification[]) => list.map((entry) => ({ ...entry, at: new Date(entry.at) }));

/** What the control panel can do, for a phone that is open in this page. */
export function phoneLevers(page: Page) {
  const update = (change: Partial<PhoneState>) => page.evaluate((to) => window.devPhone.update(to), change);
  const setPermission = (name: PermissionName, status: PermissionStatus) =>
    page.evaluate((args) => window.devPhone.setPermission(...args), [name, status] as const);

  return {
    /** Leaves the app, lets this many seconds pass on the phone's clock, and returns. */
    background: (seconds: number) => page.evaluate((span) => window.devPhone.background(span), seconds),
    setPresence: (presence: AppPresence) => page.evaluate((to) => window.devPhone.setPresence(to), presence),
    moveClock: (seconds: number) => page.evaluate((span) => window.devPhone.moveClock(span), seconds),
    /** Text such as `2027-03-01T23:30` is read in the phone's time zone. The clock runs on from there. */
    setClock: (time: Date | string) => page.evaluate((to) => window.devPhone.setClock(to), time),
    setPermission,
    deny: (name: PermissionName) => setPermission(name, 'denied'),
    allow: (name: PermissionName) => setPermission(name, 'granted'),
    setScreenLock: (hasScreenLock: boolean) => update({ hasScreenLock }),
    setGps: (gps: GpsBehavior) => update({ gps }),
    setPrintingFails: (printingFails: boolean) => update({ printingFails }),
    fillStorage: () => update({ storageFull: true }),
    freeStorage: () => update({ storageFull: false }),
    loseKeys: () => page.evaluate(() => window.devPhone.loseKeys()),
    isKeptAwake: () => page.evaluate(() => window.devPhone.isKeptAwake()),
    /** Those still to come, soonest first. */
    notifications: () => page.evaluate(() => window.devPhone.notifications()).then(withDates),
    deliveredNotifications: () => page.evaluate(() => window.devPhone.state().delivered).then(withDates),
    clearNotifications: () => update({ scheduled: [] }),
    tapNotification: (id: string) => page.evaluate((tapped) => window.devPhone.tapNotification(tapped), id),
  };
}
