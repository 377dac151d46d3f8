import { expect, test } from '@/test/support/e2e';

import { holdsAny, leakingFiles, MARK } from '../faults/leaks';
import { JPEG_SIGNATURE, PNG_SIGNATURE } from '../support/testImage';
import { addParty, addPhotos, captionPhoto, goToStep, startReport, untilSaved } from './steps/accidents';
import { chip, fillDocument } from './steps/documents';
import { fillFields, getButton, pressButtons } from './steps/controls';
import { addImages, choosePdf } from './steps/images';
import { addEntry, fillEntry, openTab } from './steps/maintenance';
import { scanLicense } from './steps/scanning';
import { csvFile } from './steps/transfer';
import { addVehicle, saveForm } from './steps/vehicles';

const PASSPHRASE = 'a private passphrase';
const SECRETS = [
  MARK,
  MARK.toLowerCase(),
  'W5550172',
  PASSPHRASE,
  JPEG_SIGNATURE.subarray(0, 10),
  PNG_SIGNATURE,
  '%PDF-1.4',
];

async function keepPapers(phone) {
  const { page } = phone;
  await addVehicle(page, { Nickname: MARK, Plate: 'KT-482' });
  await chip(page, 'License', 'Missing').click();
  await scanLicense(phone);
  await pressButtons(page, 'Add front', 'Camera');
  await phone.answer('Take picture');
  await addImages(phone, 'Add back', await phone.makePhoto({ format: 'png' }));
  await saveForm(page);

  await chip(page, 'Insurance', 'Missing').click();
  await choosePdf(phone);
  await pressButtons(page, 'Use this PDF');
  await fillDocument(page, phone, { 'Policy number': MARK, Insurer: MARK, Expires: '2026-12-01' });
  await page.getByRole('switch', { name: 'Remind me' }).check();
  await saveForm(page);

  await pressButtons(page, 'Traffic Stop', 'Exit');
  await phone.approve();
  await pressButtons(page, 'Search');
  await page.getByRole('textbox').fill(MARK);
  await expect(getButton(page, /^Insurance/)).toBeVisible();
  await pressButtons(page, 'Back');
}

async function keepHistory(phone) {
  const { page } = phone;
  await openTab(page, 'Maintenance');
  await fillEntry(phone, 'Service entry', { 'Service type': MARK, Odometer: '51420', Notes: MARK });
  await addImages(phone, 'Add image');
  await saveForm(page);
  await addEntry(phone, 'Mileage reading', { Odometer: '52000' });
  await pressButtons(page, 'More options', 'Import history');
  await phone.chooseFiles('Choose a file', csvFile(`Date,Odometer (mi),Service\n2025-03-14,40000,${MARK}`));
  await pressButtons(page, 'Import 1 entry', 'View history', 'More options', 'Export as CSV');
  await phone.answer('Cancel');
  await pressButtons(page, 'More options', 'Service history PDF', 'Preview PDF');
  await expect(getButton(page, 'Share')).toBeEnabled({ timeout: 45_000 });
  await pressButtons(page, 'Back', 'Back');
}

async function reportAccident(phone) {
  const { page } = phone;
  await startReport(page);
  await pressButtons(page, 'Use my location');
  await fillFields(page, { Address: MARK });
  await goToStep(page, 'People');
  await addParty(page, 'Witness', { Name: MARK });
  await goToStep(page, 'Photos');
  await addPhotos(phone, [await phone.makePhoto()]);
  await captionPhoto(page, 1, MARK);
  await goToStep(page, 'Review');
  await untilSaved(page);
  await pressButtons(page, 'Preview PDF', 'Share');
  await phone.saveFile();
}

async function backUpAndRestore(phone) {
  const { page } = phone;
  await openTab(page, 'Settings');
  await pressButtons(page, /^Back up now/);
  await phone.approve();
  for (const label of ['Passphrase', 'Type it again']) await page.getByLabel(label, { exact: true }).fill(PASSPHRASE);
  await pressButtons(page, 'Create backup', /^Save to a folder/);
  const file = await phone.saveFile('Downloads');
  await pressButtons(page, 'Done', /^Restore a backup/);
  await phone.chooseFiles('Choose file', file);
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await pressButtons(page, 'Open backup', 'Restore this backup', 'Replace vault');
  await phone.approve();
  await expect(page.getByText('Your vault is back')).toBeVisible();
}

test('acceptance 11: every feature works without a network request, and leaves nothing in the clear', async ({
  page,
  phone,
  complaints,
}) => {
  test.slow();
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  page.on('websocket', (socket) => complaints.push(`Socket to ${socket.url()}`));
  const expectNoPlaintext = () => expect.poll(() => leakingFiles(phone.folder, SECRETS)).toEqual([]);

  await phone.open({ now: '2026-07-01T10:00' });
  await phone.unlock();
  await keepPapers(phone);
  await expectNoPlaintext();
  await keepHistory(phone);
  await expectNoPlaintext();

  await reportAccident(phone);
  expect(leakingFiles(phone.folder, SECRETS)).toEqual([expect.stringMatching(/^cache\/Scratch\/.*\.pdf$/)]);
  await phone.kill();
  await expectNoPlaintext();

  await phone.unlock();
  await backUpAndRestore(phone);
  await expectNoPlaintext();

  const notifications = await phone.notifications();
  expect(notifications).not.toEqual([]);
  const browserStorage = await page.evaluate(() => ({ ...localStorage, ...sessionStorage }));
  expect(holdsAny(JSON.stringify([logged, notifications, browserStorage]), [...SECRETS, 'KT-482'])).toBe(false);

  await phone.moveClock(24 * 3600);
  await phone.kill();
  await expect
    .poll(() =>
      phone
        .files()
        .map(({ name }) => name)
        .filter((name) => name.startsWith('cache/')),
    )
    .toEqual([]);
  expect(complaints).toEqual([]);
});
