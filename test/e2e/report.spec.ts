import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@/test/support/e2e';
import { readPdf } from '@/test/support/readPdf';

import { addParty, addPhotos, captionPhoto, goToStep, listedReport, openReport, startReport } from './steps/accidents';
import { fillFields, pressButtons } from './steps/controls';
import { flip, leavePreview, pdfView, previewReport } from './steps/report';

const pdfFiles = (phone) => phone.files().filter(({ bytes }) => bytes.includes('%PDF-1'));

async function expectStatus(page, status) {
  await leavePreview(page);
  await pressButtons(page, 'Close');
  await expect(listedReport(page, status)).toBeVisible();
}

test.beforeEach(async ({ page, phone }) => {
  await phone.open({ now: '2027-01-07T08:42', permissions: { notifications: 'undetermined' } });
  await phone.unlock();
  await startReport(page);
  await fillFields(page, { Address: 'Mill Road' });
});

test('acceptance 7: captured coordinates are not in the PDF until they are switched on', async ({ page, phone }) => {
  await pressButtons(page, 'Use my location');
  await expect(page.getByText('37.80437')).toBeVisible();
  const pdf = await previewReport(phone);
  expect(pdf.text).toContain('Mill Road');
  expect(pdf.text + pdf.html).not.toMatch(/37\.80|122\.27|GPS/);
  expect(pdfFiles(phone)).toHaveLength(1);

  await leavePreview(page);
  await expect.poll(() => pdfFiles(phone).length, 'A PDF that was only previewed goes at once').toBe(0);
  await flip(page, 'GPS coordinates');
  expect((await previewReport(phone)).text).toContain('GPS 37.80437, -122.27111');
});

test('acceptance 8: two witnesses that are switched off leave no trace in the PDF', async ({ page, phone }) => {
  await goToStep(page, 'People');
  await addParty(page, 'Witness', { Name: 'Robin Specimen', Statement: 'The light was red.' });
  await addParty(page, 'Witness', { Phone: '555-0128' });
  expect((await previewReport(phone)).text).toContain('Witnesses Robin Specimen The light was red. 555-0128');

  await leavePreview(page);
  await flip(page, 'Witnesses');
  const pdf = await previewReport(phone);
  expect(pdf.text).toContain('Mill Road');
  expect(pdf.text + pdf.html).not.toMatch(/witness|Robin|light was red|555-0128/i);
});

test('acceptance 9: sharing attaches the PDF to an unsent email and marks the report shared', async ({
  page,
  phone,
}) => {
  const handedOver = () => pdfFiles(phone).filter(({ name }) => name.includes('Outbox'));
  await previewReport(phone);
  await expectStatus(page, 'Ready');
  await openReport(page, 'Ready');
  const pdf = await previewReport(phone);
  await expect(page.getByText(`${Math.ceil(pdf.size / 1000)} KB`)).toBeVisible();
  expect(handedOver()).toHaveLength(0);

  await pressButtons(page, 'Share');
  await phone.answer('Mail');
  await expect(phone.sheet.getByRole('definition')).toHaveText([
    '',
    'Accident report',
    /^Accident-report-2027-01-07\.pdf/,
  ]);
  expect((await readPdf(handedOver()[0].bytes)).text).toBe(pdf.text);
  await expect(page.getByText('Marked as shared')).toBeHidden();
  await phone.answer('Close');
  await expect(page.getByText('Marked as shared')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText(/\bsent\b/i);

  await pressButtons(page, 'Done');
  await expect(listedReport(page, 'Shared')).toBeVisible();
  await expect.poll(() => pdfFiles(phone).map(({ name }) => name)).toEqual([handedOver()[0].name]);
});

test('after the share sheet, a reminder is offered and "shared" can be undone', async ({ page, phone }) => {
  await previewReport(phone);
  await pressButtons(page, 'Share');
  await phone.answer('Cancel');
  await flip(page, 'Remind me to tell my insurer');
  await phone.answer('Allow');
  await expect.poll(phone.notifications).toMatchObject([{ at: new Date('2027-01-08T09:00-08:00') }]);
  expect(JSON.stringify(await phone.notifications())).not.toContain('Mill Road');
  await flip(page, 'Remind me to tell my insurer');
  await expect.poll(phone.notifications).toEqual([]);

  await pressButtons(page, 'Undo');
  await expect(page.getByText('Marked as shared')).toBeHidden();
  await expectStatus(page, 'Ready');
});

test('a lock while the email is written removes the preview and still marks the report', async ({ page, phone }) => {
  await previewReport(phone);
  await pressButtons(page, 'Share');
  await phone.answer('Mail');
  await phone.moveClock(300);
  await phone.answer('Close');
  await expect(pdfView(page)).toBeHidden();
  await expect.poll(() => pdfFiles(phone).map(({ name }) => name)).toEqual([expect.stringContaining('Outbox')]);

  await phone.unlock();
  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(page.getByText('Marked as shared')).toBeVisible();
});

test('a failed print leaves a draft, and Retry prints typed markup literally', async ({ page, phone }) => {
  const markup = `<b>&"bold"</b> &amp; <!-- </style><img src=x>`;
  await fillFields(page, { Address: markup });
  await phone.setPrintingFails(true);
  await goToStep(page, 'Review');
  await pressButtons(page, 'Preview PDF');
  await expect(page.getByText('The PDF couldn’t be made')).toBeVisible();
  await expectStatus(page, 'Draft');

  await openReport(page, 'Draft');
  await pressButtons(page, 'Preview PDF');
  await expect(page.getByText('The PDF couldn’t be made')).toBeVisible();
  await phone.setPrintingFails(false);
  await pressButtons(page, 'Retry');
  await expect(pdfView(page)).toBeVisible();
  expect((await phone.lastPdf()).text).toContain(markup);
});

test('a damaged photo is pointed out, and photos that are switched off are not in the file', async ({
  page,
  phone,
}) => {
  await goToStep(page, 'Photos');
  await addPhotos(phone, [await phone.makePhoto()]);
  await captionPhoto(page, 1, 'Skid marks');
  for (const { name, bytes } of phone.files().filter((file) => /\.(full|print)$/.test(file.name))) {
    writeFileSync(path.join(phone.folder, name), bytes.subarray(0, 100));
  }
  await addPhotos(phone, [await phone.makePhoto()], 2);
  const pdf = await previewReport(phone);
  await expect(page.getByRole('alert')).toContainText('Photo 1 is damaged');
  expect(pdf.text).toContain('Skid marks');
  expect(pdf.imageCount).toBe(1);

  await leavePreview(page);
  await flip(page, 'Photos');
  const without = await previewReport(phone);
  expect(without.text).not.toMatch(/Photo|Skid marks/);
  expect([pdf, without].map(({ bytes }) => bytes.includes('/Subtype /Image'))).toEqual([true, false]);
});
