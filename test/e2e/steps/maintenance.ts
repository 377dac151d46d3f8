import type { Page } from '@playwright/test';

import type { BrowserPhone } from '@/test/support/e2e';

import { fillFields, pressButtons } from './controls';
import { addVehicle, saveForm } from './vehicles';

type Entry = 'Service entry' | 'Mileage reading' | 'Fill-up' | 'Service schedule';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const choose = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click();

/** A new phone on July 1, 2026, with one vehicle, on the Maintenance tab. */
export async function startMaintenance(phone: BrowserPhone, vehicle = { Nickname: 'Wagon', Plate: 'KT-482' }) {
  await phone.open({ now: '2026-07-01T10:00' });
  await phone.unlock();
  await addVehicle(phone.page, vehicle);
  await openTab(phone.page, 'Maintenance');
}

/** From the Maintenance tab: opens a form and fills it by label. `Date` is YYYY-MM-DD. */
export async function fillEntry(phone: BrowserPhone, entry: Entry, { Date: day, ...fields }: Record<string, string>) {
  await pressButtons(phone.page, 'Add entry', entry);
  await fillFields(phone.page, fields);
  if (day) await phone.setDate('Date', day);
}

/** From the Maintenance tab, and back to it. */
export async function addEntry(phone: BrowserPhone, entry: Entry, fields: Record<string, string>) {
  await fillEntry(phone, entry, fields);
  await saveForm(phone.page);
}
