import { expect, test } from '@/test/support/e2e';

import { getButton, getField } from './steps/controls';
import { openVehicle } from './steps/vehicles';

test('acceptance 1: a fresh install opens on the empty Vault, and reads no key before authentication', async ({
  page,
  phone,
}) => {
  const calls = [];
  page.on('request', (request) => calls.push(String(request.postDataBuffer())));
  await phone.open();
  await phone.refuse();
  await expect(page.getByText('The vault is still locked.')).toBeVisible();
  expect(calls.join()).not.toContain('vault-key');

  await phone.unlock();
  await expect(getButton(page, 'Add your first vehicle')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Vault/, /Maintenance/, /Accidents/, /Settings/]);
  expect(calls.join()).toContain('vault-key');
});

test('without a screen lock the vault stays closed, and loses nothing', async ({ page, phone }) => {
  await phone.open({ sample: true, hasScreenLock: false });
  await expect(page.getByText('Set up a screen lock')).toBeVisible();
  await expect(getButton(page, 'Unlock')).toBeHidden();
  await getButton(page, 'Open settings').click();
  await expect(phone.sheet).toBeVisible();

  await phone.setScreenLock(true);
  await phone.kill();
  await phone.unlock();
  await expect(page.getByText('KT-482')).toBeVisible();
});

test('59 seconds away stays open; after 60 no screen or dialog is left, and one tap returns to the form', async ({
  page,
  phone,
}) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await openVehicle(page, 'Family wagon');
  await getButton(page, 'Edit vehicle').click();
  await getField(page, 'Nickname').fill('Half typed');
  await getButton(page, 'Delete vehicle').click();

  await page.clock.setFixedTime(Date.now());
  await phone.setPresence('background');
  await expect(page.locator('#root').getByRole('heading')).toHaveText(['Glovekeep']);
  await phone.background(59);
  await expect(getButton(page, 'Delete')).toBeVisible();

  await phone.background(60);
  await expect(getButton(page, 'Unlock')).toBeVisible();
  expect(await page.locator('#root').innerHTML()).not.toMatch(/wagon|KT-482|Half typed|Delete/);

  await phone.unlock();
  await expect(page.getByRole('tab', { name: 'Vault', selected: true })).toBeVisible();
  await getButton(page, /^Continue/).click();
  await expect(getField(page, 'Nickname')).toHaveValue('Half typed');
});

test('the lock screen opens the dialler without unlocking', async ({ page, phone }) => {
  await phone.open();
  await phone.refuse();
  await getButton(page, /^Emergency call/).click();
  await expect(phone.sheet).toContainText('911');
});

test('a lost key is explained, and only a confirmed fresh start removes the vault', async ({ page, phone }) => {
  const vaultFiles = () => phone.files().filter(({ name }) => name.startsWith('documents/'));
  await phone.open({ sample: true });
  await phone.loseKeys();
  const before = vaultFiles();
  await phone.unlock();
  await expect(page.getByText('The vault’s key is gone')).toBeVisible();
  await getButton(page, 'Start fresh').click();
  await getButton(page, 'Cancel').click();
  expect(vaultFiles().map(({ bytes }, index) => bytes.equals(before[index].bytes))).toEqual(before.map(() => true));

  await getButton(page, 'Start fresh').click();
  await getButton(page, 'Erase vault').click();
  await expect(getButton(page, 'Add your first vehicle')).toBeVisible();
  expect(vaultFiles()).toHaveLength(2);
});

test('a screen that throws shows a way back', async ({ page, phone, complaints }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await getButton(page, /^Family wagon/).waitFor();
  const mend = await page.evaluateHandle(() => {
    const { prototype } = Intl.DateTimeFormat;
    const format = Object.getOwnPropertyDescriptor(prototype, 'format');
    delete prototype.format;
    return () => Object.defineProperty(prototype, 'format', format);
  });
  await getButton(page, /^Family wagon/).click();
  await expect(page.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();

  await mend.evaluate((restore) => void restore());
  await getButton(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Vault' })).toBeVisible();
  expect(complaints.splice(0).join()).toContain('format is not a function');
});
