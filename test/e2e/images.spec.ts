import { expect, test } from '@/test/support/e2e';
import { NOT_AN_IMAGE } from '@/test/support/photos';

import { chip } from './steps/documents';
import { fillFields, getButton, pressButtons } from './steps/controls';
import { addImages, choosePdf, pdfCard, pdfFile, pixelsOf, slideFingers } from './steps/images';
import { addVehicle, saveForm } from './steps/vehicles';

const inTheClear = (phone) =>
  phone
    .files()
    .filter(({ bytes }) => bytes.includes('JFIF\0') || bytes.includes('%PDF-'))
    .map(({ name }) => name);

const sealedFiles = (phone) => phone.files().filter(({ name }) => name.includes('/files/')).length;

async function viewed(page, name) {
  await pressButtons(page, `View: ${name}`);
  const pixels = await pixelsOf(page.getByRole('dialog').getByRole('img'));
  await pressButtons(page, 'Close');
  return pixels;
}

test.beforeEach(async ({ page, phone }) => {
  await phone.open();
  await phone.unlock();
  await addVehicle(page);
  await chip(page, 'Insurance', 'Missing').click();
  await fillFields(page, { 'Policy number': 'NM-204811' });
});

test('pictures are stored upright and shrunk; bad ones get a message and change nothing', async ({ page, phone }) => {
  await phone.deny('camera');
  await pressButtons(page, 'Add image', 'Camera');
  await expect(page.getByRole('alert')).toContainText('isn’t allowed to use the camera');
  await addImages(phone, 'Add image', NOT_AN_IMAGE);
  await expect(page.getByRole('alert')).toContainText('isn’t a picture');

  await addImages(phone, 'Add image', await phone.makePhoto({ width: 2400, height: 1800, orientation: 6 }));
  expect(await viewed(page, 'Image 1')).toEqual({ width: 1200, height: 1600, red: 'topRight' });
  await addImages(phone, 'Add image', await Promise.all([1, 2, 3, 4].map(() => phone.makePhoto())));
  await expect(page.getByRole('alert')).toContainText('no room for 1 image');
  await expect(getButton(page, 'Add image')).toBeHidden();

  await pressButtons(page, 'Replace or remove: Image 4', 'Remove', 'Replace or remove: Image 1');
  await addImages(phone, 'Replace', await phone.makePhoto({ width: 640, height: 400 }));
  expect(await viewed(page, 'Image 1')).toEqual({ width: 640, height: 400, red: 'topLeft' });
  await expect(page.getByText('Images · 3 of 4')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Policy number' })).toHaveValue('NM-204811');
  await saveForm(page);
  await expect.poll(() => sealedFiles(phone)).toBe(6);
  expect(inTheClear(phone)).toEqual([]);
});

test('a photo taken while the app locks arrives in the kept form, and discarding removes it', async ({
  page,
  phone,
}) => {
  await pressButtons(page, 'Add image', 'Camera');
  await getButton(page, 'Take picture').waitFor();
  await phone.moveClock(90);
  await phone.answer('Take picture');
  await phone.unlock();
  await pressButtons(page, /^Continue/);

  await expect(page.getByRole('img', { name: 'Image 1' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Policy number' })).toHaveValue('NM-204811');
  await pressButtons(page, 'Back', 'Discard');
  await expect.poll(() => sealedFiles(phone)).toBe(0);
  expect(inTheClear(phone)).toEqual([]);
});

test('a picture is turned and cropped by buttons or by dragging, from its full resolution', async ({ page, phone }) => {
  await addImages(phone, 'Add image', await phone.makePhoto({ width: 3000, height: 2000 }));
  await pressButtons(page, 'Rotate and crop: Image 1', 'Turn');
  await page.getByRole('radio', { name: 'Bottom' }).click();
  await getButton(page, 'Trim').click({ clickCount: 6, delay: 20 });
  await pressButtons(page, 'Extend', 'Done');
  expect(await viewed(page, 'Image 1')).toEqual({ width: 1333, height: 1600, red: 'topRight' });

  await pressButtons(page, 'Rotate and crop: Image 1', 'Start over');
  const { x, y, width, height } = await page.getByRole('img', { name: 'The picture to crop' }).boundingBox();
  await slideFingers(page, [x + width, y + height, x + width / 2, y + height]);
  await slideFingers(page, [x + 50, y + height / 2, x + width, y + height / 2]);
  await pressButtons(page, 'Done');
  expect(await viewed(page, 'Image 1')).toEqual({ width: expect.closeTo(1200, -2), height: 1600, red: undefined });

  await saveForm(page);
  await expect.poll(() => sealedFiles(phone)).toBe(2);
  expect(inTheClear(phone)).toEqual([]);
});

test('a PDF card is checked on adding, opens in one tap at a stop, and leaves no decrypted copy', async ({
  page,
  phone,
}) => {
  await choosePdf(phone, pdfFile('Only text'));
  await expect(page.getByRole('alert')).toContainText('isn’t a PDF');
  for (const unreadable of [pdfFile('%PDF-1.4 and no more'), pdfCard({ locked: true })]) {
    await choosePdf(phone, unreadable);
    await expect(page.getByRole('alert')).toContainText('damaged or locked with a password');
    await expect(getButton(page, 'Use this PDF')).toBeHidden();
    await pressButtons(page, 'Close');
  }
  await choosePdf(phone);
  await pressButtons(page, 'Use this PDF');
  await saveForm(page);
  await expect.poll(() => sealedFiles(phone)).toBe(1);

  await pressButtons(page, 'Traffic Stop');
  await expect(page.getByText('NM-204811')).toBeInViewport();
  for (const leave of [() => pressButtons(page, 'Close'), () => phone.background(60)]) {
    await pressButtons(page, 'Open PDF');
    await expect(page.getByRole('document', { name: 'Insurance: PDF 1' }).locator('canvas')).toBeVisible();
    expect(inTheClear(phone)).toHaveLength(1);
    await leave();
    await expect.poll(() => inTheClear(phone)).toEqual([]);
  }
});
