import { expect, test } from '@/test/support/e2e';

import { goToStep, openReport } from './steps/accidents';
import { getButton, getField, pressButtons } from './steps/controls';
import { chip } from './steps/documents';
import { alertId, expectAlerts } from './steps/reminders';

let insuranceAlert;

test.beforeEach(async ({ phone }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  insuranceAlert = await alertId(phone, /Insurance expires today/);
});

test('a tapped reminder opens its document only after unlocking', async ({ phone, page }) => {
  await test.step('when it launches the app', async () => {
    await phone.kill();
    await phone.tapNotification(insuranceAlert);
    await phone.refuse();
    await expect(getField(page, 'Policy number')).toBeHidden();
    await phone.unlock();
    await expect(getField(page, 'Policy number')).toHaveValue('NM-204811');
    await pressButtons(page, 'Back');
  });

  await test.step('when it arrives just before the app locks', async () => {
    await phone.setPresence('background');
    await phone.tapNotification(insuranceAlert);
    await phone.background(60);
    await phone.unlock();
    await expect(getField(page, 'Policy number')).toHaveValue('NM-204811');
  });

  await test.step('once the document is deleted, it says so', async () => {
    await phone.background(21 * 24 * 3600);
    await phone.unlock();
    await pressButtons(page, /^Continue/, 'Delete document', 'Delete');
    await expect(chip(page, 'Insurance', 'Missing')).toHaveCount(2);
    await phone.tapNotification(insuranceAlert);
    await expect(page.getByText('This is no longer in your vault.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Vault', exact: true })).toBeVisible();
  });
});

test('a tapped reminder keeps a half-filled form, and closes a sheet', async ({ phone, page }) => {
  await chip(page, 'Insurance', 'Missing').click();
  await getField(page, 'Policy number').fill('HALF-DONE');
  await phone.tapNotification(insuranceAlert);
  await expect(getField(page, 'Policy number')).toHaveValue('NM-204811');
  await phone.tapNotification(insuranceAlert);
  await getField(page, 'Insurer').click();
  await pressButtons(page, 'Back');
  await expect(getField(page, 'Policy number')).toHaveValue('HALF-DONE');

  await pressButtons(page, 'Save', 'Quick actions');
  await phone.tapNotification(await alertId(phone, /A service/));
  await expect(page.getByRole('radio', { name: 'Schedule' })).toBeChecked();
  await expect(getButton(page, /^Tire rotation/)).toBeVisible();
});

test('a tapped reminder waits for the end of a traffic stop, and of the exchange card', async ({ phone, page }) => {
  async function tapThenLeave() {
    await expect(getButton(page, 'Exit')).toBeVisible();
    await phone.tapNotification(insuranceAlert);
    await pressButtons(page, 'Exit');
    await phone.refuse();
    await expect(getField(page, 'Policy number')).toBeHidden();
    await pressButtons(page, 'Exit');
    await phone.approve();
    await expect(getField(page, 'Policy number')).toHaveValue('NM-204811');
    await pressButtons(page, 'Back');
  }

  await pressButtons(page, 'Traffic Stop', /^Commuter/);
  await expect(page.getByText('This is a digital copy.')).toBeVisible();
  await tapThenLeave();

  await openReport(page, 'Lakeside Market');
  await pressButtons(page, /^Show my/);
  await tapThenLeave();
});

test('a reminder to tell the insurer is neutral, and opens the report', async ({ phone, page }) => {
  await openReport(page, 'Lakeside Market');
  await goToStep(page, 'Review');
  await pressButtons(page, 'Preview PDF', 'Share');
  await phone.answer('Cancel');
  await page.getByRole('switch', { name: 'Remind me to tell my insurer' }).click();
  await expectAlerts(phone).toContainEqual(expect.stringMatching(/ 09:00 Contact your insurer$/));

  await phone.kill();
  await phone.tapNotification(await alertId(phone, /Contact your insurer/));
  await phone.unlock();
  await expect(page.getByRole('tab', { name: 'Review', selected: true })).toBeVisible();
  await expect(page.getByText('Lakeside Market')).toBeVisible();
});
