import { leakingFiles, MARK } from '@/test/faults/leaks';
import { expect, test } from '@/test/support/e2e';
import { NOT_AN_IMAGE } from '@/test/support/photos';

import {
  addParty,
  addPhotos,
  goToStep,
  listedReport,
  openReport,
  photoCard,
  photoCount,
  saveState,
  startReport,
  untilSaved,
} from './steps/accidents';
import { fillFields, getField, pressButtons } from './steps/controls';

const alert = (page, text) => page.getByRole('alert').filter({ hasText: text });

test.beforeEach(async ({ page, phone }) => {
  await phone.open({ now: '2027-01-07T08:42' });
  await phone.unlock();
  await startReport(page);
});

test('no location, no camera and a file that is no image: each is explained, and the report goes on', async ({
  page,
  phone,
}) => {
  await phone.deny('location');
  await pressButtons(page, 'Use my location');
  await expect(alert(page, 'Location unavailable').getByRole('button', { name: 'Open settings' })).toBeVisible();

  await phone.allow('location');
  await phone.setGps('silent');
  await pressButtons(page, 'Use my location');
  await fillFields(page, { Address: 'Typed while waiting' });
  await expect(page.getByText('Finding your location')).toBeVisible();

  await goToStep(page, 'Photos');
  await phone.deny('camera');
  await pressButtons(page, 'Camera');
  await expect(alert(page, 'isn’t allowed to use the camera')).toBeVisible();
  await addPhotos(phone, [NOT_AN_IMAGE, await phone.makePhoto()], 1);
  await expect(alert(page, 'isn’t a picture')).toBeVisible();

  await goToStep(page, 'Scene');
  await expect(alert(page, 'Location unavailable')).toBeVisible({ timeout: 30_000 });
  await expect(getField(page, 'Address')).toHaveValue('Typed while waiting');
});

test('text over its limit is refused with the draft intact, and a report without a time has no PDF', async ({
  page,
  phone,
}) => {
  await fillFields(page, { Address: 'Mill Road' });
  await fillFields(page, { Address: 'x'.repeat(201), 'Other vehicle': 'Gray van' });
  await expect(alert(page, 'Use at most 200 characters.')).toBeVisible();
  await expect(saveState(page, 'Not saved')).toBeVisible();
  await pressButtons(page, 'Next');
  await expect(getField(page, 'Address')).toBeFocused();
  await pressButtons(page, 'Close');
  await pressButtons(page, 'Leave');

  await openReport(page, 'Mill Road');
  await expect(getField(page, 'Other vehicle')).toHaveValue('Gray van');
  await pressButtons(page, 'Clear Date');
  await goToStep(page, 'Review');
  await expect(page.getByRole('button', { name: 'Preview PDF' })).toBeDisabled();
  await pressButtons(page, 'Set date and time');
  await phone.setDate('Date', '2027-02-01');
  await expect(alert(page, 'in the future')).toBeVisible();
  await phone.setDate('Date', '2026-07-04');
  await phone.setTime('Time', '21:05');
  await goToStep(page, 'Review');
  await expect(page.getByRole('button', { name: /^Jul 4, 2026, 9:05.PM, Mill Road/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Preview PDF' })).toBeEnabled();
});

test('storage full in the wizard: a message, the input kept, a question before leaving, and a retry', async ({
  page,
  phone,
}) => {
  await fillFields(page, { Address: 'Mill Road' });
  await untilSaved(page);
  await phone.fillStorage();
  await fillFields(page, { Address: 'Given up' });
  await pressButtons(page, 'Close');
  await pressButtons(page, 'Leave');

  await openReport(page, 'Mill Road');
  await untilSaved(page);
  await fillFields(page, { Address: 'Mill Road at 4th Avenue' });
  await expect(alert(page, 'storage is full')).toBeVisible();
  await expect(saveState(page, 'Not saved')).toBeVisible();
  await pressButtons(page, 'Close');
  await pressButtons(page, 'Stay');
  await expect(getField(page, 'Address')).toHaveValue('Mill Road at 4th Avenue');

  await phone.freeStorage();
  await pressButtons(page, 'Retry');
  await untilSaved(page);
  await expect(alert(page, 'storage is full')).toBeHidden();
  await pressButtons(page, 'Close');
  await expect(listedReport(page, 'Mill Road at 4th Avenue')).toBeVisible();
});

test('a lock keeps unsaved text and the photo being taken, and leaves nothing in the clear', async ({
  page,
  phone,
}) => {
  await goToStep(page, 'People');
  await phone.fillStorage();
  await addParty(page, 'Witness', { Statement: MARK });
  await expect(saveState(page, 'Not saved')).toBeVisible();
  await pressButtons(page, 'Take a photo');
  await expect(phone.sheet).toBeVisible();
  await phone.freeStorage();
  await phone.setPresence('background');
  await phone.moveClock(90);
  await phone.answer('Take picture');
  await phone.setPresence('active');
  await phone.unlock();

  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(getField(page, 'Statement')).toHaveValue(MARK);
  await goToStep(page, 'Photos');
  await expect(photoCard(page, 1)).toBeVisible();
  await untilSaved(page);
  await phone.kill();
  await phone.unlock();
  await openReport(page, 'Draft');
  await expect(photoCount(page, 1)).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getField(page, 'Statement')).toHaveValue(MARK);
  expect(leakingFiles(phone.folder, [MARK, 'JFIF\0\x01\x01'])).toEqual([]);
});
