import { expect } from '@playwright/test';

import type { BrowserPhone } from '@/test/support/e2e';

const wallClock = (at: Date) => at.toLocaleString('sv-SE', { timeZone: 'America/Los_Angeles' }).slice(0, 16);

/** Each scheduled alert, soonest first, as "2027-01-27 09:00 Insurance expires today". */
export const expectAlerts = (phone: BrowserPhone) =>
  expect.poll(async () => (await phone.notifications()).map(({ at, title }) => `${wallClock(at)} ${title}`));

/** Waits for an alert whose title matches, and gives the id of the soonest. */
export async function alertId(phone: BrowserPhone, title: RegExp) {
  await expectAlerts(phone).toContainEqual(expect.stringMatching(title));
  return (await phone.notifications()).find((alert) => title.test(alert.title)).id;
}
