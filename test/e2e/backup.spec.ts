import { readFileSync } from 'node:fs';

import { expect, test } from '@/test/support/e2e';

import { leakingFiles } from '../faults/leaks';
import { FIXTURE, holdMidway, stateOf } from './steps/backup';
import { addVehicle } from './steps/vehicles';

const PASSPHRASE = `Alex's "café" 🚗`;
const NUDGE = 'Your vault is only on this phone';

const press = ({ page }, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
const field = ({ page }, label) => page.getByLabel(label, { exact: true });
const shows = ({ page }, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();

async function typePassphrase(phone, passphrase = PASSPHRASE, repeated = passphrase) {
  await field(phone, 'Passphrase').fill(passphrase);
  await field(phone, 'Type it again').fill(repeated);
}

async function beginBackup(phone) {
  await press(phone, 'Back up now');
  await phone.approve();
}

async function openBackup(phone, file = FIXTURE.path, passphrase = FIXTURE.passphrase) {
  await press(phone, 'Restore a backup');
  await phone.chooseFiles('Choose file', file);
  await field(phone, 'Passphrase').fill(passphrase);
  await press(phone, 'Open backup');
}

/** Without the one value that differs by design: the time of the last unlock. */
async function recordsOf(phone) {
  const { tables, files } = await stateOf(phone);
  const isUnlockTime = (value, index, row) => index === row.findIndex((cell) => /^\d{4}-.*Z$/.test(cell));
  return { ...tables, settings: tables.settings.map((row) => row.filter((...cell) => !isUnlockTime(...cell))), files };
}

test('the sample garage is backed up, and restored on a new phone with every record, image and reminder', async ({
  phone,
  otherPhone,
}) => {
  test.slow();
  await phone.open({ sample: true });
  await phone.unlock();
  await shows(phone, NUDGE);
  await press(phone, 'Back up now');
  await phone.refuse();
  await expect(field(phone, 'Passphrase')).toBeHidden();

  await beginBackup(phone);
  await shows(phone, 'It can’t be recovered');
  await typePassphrase(phone, 'too short');
  await press(phone, 'Create backup');
  await shows(phone, 'Use at least 10 characters.');
  await press(phone, 'Suggest a strong one');
  await expect(field(phone, 'Passphrase')).toHaveValue(/^(\w{4}-){4}\w{4}$/);
  await press(phone, 'Create backup');
  await shows(phone, 'The two don’t match.');
  await typePassphrase(phone);
  await press(phone, 'Create backup');

  await shows(phone, 'A copy must leave this phone');
  await press(phone, 'Save to a folder');
  const file = await phone.saveFile('Downloads');
  expect(file.name).toMatch(/^Glovekeep-\d{4}-\d\d-\d\d\.glovekeep$/);
  await shows(phone, 'Backup saved');
  await press(phone, 'Done');
  await expect(phone.page.getByText(NUDGE)).toBeHidden();
  await openTab(phone, 'Settings');
  await shows(phone, /^Last backup: \w{3} \d+, \d{4}$/);

  await otherPhone.open({ permissions: { notifications: 'undetermined' } });
  await otherPhone.unlock();
  await openBackup(otherPhone, file, PASSPHRASE.normalize('NFD'));
  await expect(otherPhone.page.getByRole('dialog')).toContainText('3Vehicles');
  await press(otherPhone, 'Restore this backup');
  await otherPhone.answer('Allow');
  await press(otherPhone, 'Done');
  await shows(otherPhone, 'KT-482');

  const [records, reminders] = [await recordsOf(phone), await phone.notifications()];
  expect([records.images.length > 5, records.reports.length > 0, reminders.length > 0]).toEqual([true, true, true]);
  await expect.poll(otherPhone.notifications).toEqual(reminders);
  expect(await recordsOf(otherPhone)).toEqual(records);
  for (const { folder } of [phone, otherPhone])
    expect(leakingFiles(folder, [PASSPHRASE, 'Northwind Mutual'])).toEqual([]);
});

test('a shared backup does not count, and the nudge stays dismissed', async ({ phone, page }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await page.getByRole('status').filter({ hasText: NUDGE }).getByRole('button', { name: 'Dismiss' }).click();
  await openTab(phone, 'Settings');
  await beginBackup(phone);
  await typePassphrase(phone);
  await phone.fillStorage();
  await press(phone, 'Create backup');
  await shows(phone, 'storage is full');
  await phone.freeStorage();
  await press(phone, 'Create backup');

  await shows(phone, 'A copy must leave this phone');
  await press(phone, 'Close');
  await press(phone, 'Keep going');
  await press(phone, 'Share the file');
  await phone.sheet.waitFor();
  await phone.moveClock(90);
  expect((await phone.saveFile()).name).toMatch(/\.glovekeep$/);
  await phone.unlock();
  await shows(phone, 'can’t tell whether the shared file arrived');
  await press(phone, 'Continue');
  await press(phone, 'Close');
  await openTab(phone, 'Settings');
  await shows(phone, 'No backup yet');

  await phone.kill();
  await phone.unlock();
  await shows(phone, 'KT-482');
  await expect(page.getByText(NUDGE).or(page.getByText('isn’t finished'))).toBeHidden();
});

test('a backup meets the lock at each step, and the death of the app', async ({ phone, page }) => {
  async function continueAfterLock() {
    await phone.unlock();
    await shows(phone, 'Glovekeep locked before it was done');
    await press(phone, 'Continue');
    await phone.approve();
  }
  await phone.open({ sample: true });
  await phone.unlock();
  await beginBackup(phone);
  await typePassphrase(phone);
  await phone.background(60);
  await expect(field(phone, 'Passphrase')).toHaveCount(0);
  await continueAfterLock();
  await expect(field(phone, 'Type it again')).toHaveValue(PASSPHRASE);

  const release = await holdMidway(page, () => press(phone, 'Create backup'));
  await expect(page.getByRole('progressbar', { name: 'Encrypting your vault' })).toBeVisible();
  expect(await phone.isKeptAwake()).toBe(true);
  await phone.background(60);
  await release();
  await continueAfterLock();
  await shows(phone, 'Nothing was changed');
  expect(await phone.isKeptAwake()).toBe(false);

  await press(phone, 'Create backup');
  await press(phone, 'Save to a folder');
  await phone.sheet.waitFor();
  await phone.moveClock(90);
  await phone.saveFile('Downloads');
  await phone.unlock();
  await shows(phone, 'Backup saved');
  await openTab(phone, 'Settings');
  await shows(phone, 'Last backup:');

  await beginBackup(phone);
  await typePassphrase(phone);
  await press(phone, 'Create backup');
  await shows(phone, 'Save to a folder');
  await phone.kill();
  await phone.unlock();
  await shows(phone, 'Glovekeep closed before a copy was saved');
  expect(phone.files().filter(({ name }) => name.startsWith('cache/'))).toEqual([]);
});

test('restoring from Settings refuses bad files, and replaces the vault only after a yes', async ({ phone, page }) => {
  const asFile = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });
  await phone.open();
  await phone.unlock();
  await addVehicle(page, { Plate: 'ONLY-HERE' });
  const before = await recordsOf(phone);
  await openTab(phone, 'Settings');
  await press(phone, 'Restore a backup');
  await phone.chooseFiles('Choose file', asFile('notes.txt', Buffer.from('Buy oil')));
  await shows(phone, 'That file isn’t a Glovekeep backup');
  await phone.chooseFiles('Choose file', asFile('cut.glovekeep', readFileSync(FIXTURE.path).subarray(0, 10_000)));
  await shows(phone, 'incomplete or damaged');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(phone, 'Choose file')]);
  await phone.moveClock(90);
  await chooser.setFiles(FIXTURE.path);
  await phone.unlock();
  await press(phone, 'Continue');
  await field(phone, 'Passphrase').fill('sample garage v2');
  await press(phone, 'Open backup');
  await shows(phone, 'That passphrase doesn’t open this file');
  await field(phone, 'Passphrase').fill(FIXTURE.passphrase);
  await press(phone, 'Open backup');

  await press(phone, 'Restore this backup');
  await press(phone, 'Cancel');
  await press(phone, 'Restore this backup');
  await press(phone, 'Replace vault');
  await phone.refuse();
  await press(phone, 'Restore this backup');
  await press(phone, 'Replace vault');
  await holdMidway(page, phone.approve);
  await phone.kill();
  await phone.unlock();
  await shows(phone, 'The restore isn’t finished');
  expect(await recordsOf(phone)).toEqual(before);

  await openTab(phone, 'Settings');
  await openBackup(phone);
  await press(phone, 'Restore this backup');
  await press(phone, 'Replace vault');
  await phone.approve();
  await press(phone, 'Done');
  await shows(phone, 'KT-482');
  await expect(page.getByText('ONLY-HERE').or(page.getByText('isn’t finished'))).toHaveCount(0);
});

test('the lost-key screen restores a backup, whose reminders replace the old ones', async ({ phone, page }) => {
  await phone.open({ sample: true, now: FIXTURE.madeOn });
  await phone.unlock();
  await expect.poll(phone.notifications).not.toEqual([]);
  await phone.loseKeys();
  await phone.kill();
  const oldIds = (await phone.notifications()).map(({ id }) => id);
  await phone.unlock();
  await shows(phone, 'The vault’s key is gone');

  await openBackup(phone);
  await press(phone, 'Restore this backup');
  await press(phone, 'Replace vault');
  await phone.approve();
  await press(phone, 'Done');
  const areOld = async () => new Set((await phone.notifications()).map(({ id }) => oldIds.includes(id)));
  await expect.poll(areOld).toEqual(new Set([false]));

  await press(phone, 'Traffic Stop');
  const license = page.getByRole('img', { name: /front/i }).first();
  await expect.poll(() => license.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
