import { expect, test } from '@/test/support/e2e';

import { goToStep, startReport } from './steps/accidents';
import { fillFields, getButton, getField, pressButtons } from './steps/controls';
import { addDocument, chip } from './steps/documents';
import { openTab } from './steps/maintenance';
import { alertId, expectAlerts } from './steps/reminders';
import { chooseSetting, settingRow } from './steps/settings';
import { addVehicle, saveForm } from './steps/vehicles';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const [NAVY, SKY] = ['rgb(28, 42, 78)', 'rgb(77, 171, 247)'];

test('the default lead and unit apply to new records only', async ({ phone, page }) => {
  await phone.open();
  await phone.unlock();
  await addVehicle(page);
  await addDocument(page, phone, 'Insurance', { 'Policy number': 'NM-204811' });
  await openTab(page, 'Settings');
  await expect(settingRow(page, 'Distance unit')).toContainText('Miles');
  await chooseSetting(page, 'Default reminder', '14 days before');
  await chooseSetting(page, 'Distance unit', 'Kilometers');

  await openTab(page, 'Vault');
  for (const [opener, chosen] of [
    [chip(page, 'Insurance', 'Valid'), '30 days'],
    [chip(page, 'Registration', 'Missing'), '14 days'],
    [getButton(page, 'Add vehicle'), 'Kilometers'],
  ]) {
    await opener.click();
    await expect(radio(page, chosen)).toBeChecked();
    await pressButtons(page, /^(Back|Close)$/);
  }
  await pressButtons(page, /^KT-482/, 'Edit vehicle');
  await expect(radio(page, 'Miles')).toBeChecked();
});

test('theme and language switch at once, reach the reminders, and outlast a kill', async ({ phone, page }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await openTab(page, 'Settings');
  await expect(heading(page, 'Settings')).toHaveCSS('color', NAVY);
  await chooseSetting(page, 'Theme', 'Dark');
  await chooseSetting(page, 'Language', 'Deutsch');
  await expect(heading(page, 'Einstellungen')).toHaveCSS('color', SKY);
  await alertId(phone, /Versicherung läuft heute ab/);
  await expectAlerts(phone).not.toContainEqual(expect.stringMatching(/expires|service/));

  await phone.kill();
  await expect(getButton(page, 'Entsperren')).toBeVisible();
  await phone.approve();
  await expect(heading(page, 'Tresor')).toHaveCSS('color', SKY);
  await openTab(page, 'Einstellungen');
  await chooseSetting(page, 'Sprache', 'System');
  await chooseSetting(page, 'Theme', 'System');
  await expect(heading(page, 'Settings')).toHaveCSS('color', NAVY);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading(page, 'Settings')).toHaveCSS('color', SKY);
});

test('on a full disk each setting says so, keeps its value, and saves once there is room', async ({ phone, page }) => {
  await phone.open();
  await phone.unlock();
  await openTab(page, 'Settings');
  for (const [title, old, wanted] of [
    ['Default reminder', '30 days before', '60 days before'],
    ['Distance unit', 'Miles', 'Kilometers'],
    ['Theme', 'System', 'Light'],
    ['Language', 'System', 'English'],
  ]) {
    await phone.fillStorage();
    await settingRow(page, title).click();
    await radio(page, wanted).click();
    await expect(page.getByRole('alert')).toContainText('storage is full');
    await expect(radio(page, old)).toBeChecked();
    await phone.freeStorage();
    await radio(page, wanted).click();
    await expect(settingRow(page, title)).toContainText(wanted);
  }
});

test('my details survive a bad email, a full disk and a lock, and fill in a new report', async ({ phone, page }) => {
  await phone.open();
  await phone.unlock();
  await openTab(page, 'Settings');
  await settingRow(page, 'My details').click();
  await fillFields(page, { Name: ' Deniz Örnek ', Phone: '555 0142', Email: 'deniz@', Address: '1 Sample Street' });
  await pressButtons(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('name@example.com');

  await fillFields(page, { Email: 'deniz@example.com ' });
  await phone.fillStorage();
  await pressButtons(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await phone.freeStorage();
  await phone.background(60);
  await phone.unlock();
  await pressButtons(page, 'Continue, My details');
  await saveForm(page);
  await openTab(page, 'Settings');
  await expect(getButton(page, 'My details, Deniz Örnek')).toBeVisible();

  await startReport(page);
  await goToStep(page, 'People');
  await pressButtons(page, 'My details');
  await expect(getField(page, 'My name')).toHaveValue('Deniz Örnek');
  await expect(getField(page, 'My email')).toHaveValue('deniz@example.com');
});

test('deleting all data takes a typed word and the screen lock, and leaves nothing', async ({ phone, page }) => {
  const names = () => phone.files().map(({ name }) => name);
  await phone.open({ sample: true });
  await phone.unlock();
  await alertId(phone, /Insurance/);
  await phone.moveClock(2 * 24 * 3600);
  await openTab(page, 'Settings');
  await chooseSetting(page, 'Theme', 'Dark');
  const before = names();

  await pressButtons(page, 'Delete all data');
  await fillFields(page, { 'Type DELETE to confirm': 'del' });
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await fillFields(page, { 'Type DELETE to confirm': 'delete' });
  await pressButtons(page, 'Delete everything');
  await phone.refuse();
  await pressButtons(page, 'Delete everything');
  await expect(phone.sheet).toContainText('delete all data');
  expect(names()).toEqual(before);
  expect(await phone.deliveredNotifications()).not.toEqual([]);

  await phone.approve();
  await expect(getButton(page, 'Add your first vehicle')).toBeVisible();
  await expect(heading(page, 'Vault')).toHaveCSS('color', NAVY);
  await expectAlerts(phone).toEqual([]);
  await expect.poll(phone.deliveredNotifications).toEqual([]);
  expect(names().filter((name) => before.includes(name))).toEqual([]);
  await openTab(page, 'Settings');
  await expect(settingRow(page, 'My details')).toContainText('Optional');
});

test('Settings turns on notifications, and leads to help and both disclaimers', async ({ phone, page }) => {
  await phone.open({ permissions: { notifications: 'undetermined' } });
  await phone.unlock();
  await openTab(page, 'Settings');
  await pressButtons(page, 'Notifications, Not turned on yet');
  await phone.answer('Allow');
  await pressButtons(page, 'Notifications, Allowed');
  await expect(phone.sheet).toContainText('App settings');
  await phone.answer('Close');

  await pressButtons(page, 'About Glovekeep');
  for (const text of [/^Version \d+\.\d+/, 'may not satisfy authorities', 'does not file an insurance claim']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await pressButtons(page, 'Back', 'Help');
  await expect(page.getByRole('heading')).toHaveText([
    'Help',
    'After a crash',
    'At a traffic stop',
    'Carry your originals',
    'What stays on your phone',
  ]);
  await expect(page.getByText(/Guided Access|app pinning/)).toBeVisible();
});
