import { expect, test } from '@/test/support/e2e';
import { readPdf } from '@/test/support/readPdf';

import { addDocument } from './steps/documents';
import { getButton, pressButtons } from './steps/controls';
import { addImages } from './steps/images';
import { choose, fillEntry, openTab, startMaintenance } from './steps/maintenance';
import { addVehicle, openVehicle, saveForm } from './steps/vehicles';

test('a sold vehicle’s history stays reachable, and its PDF holds only what was chosen', async ({ page, phone }) => {
  await startMaintenance(phone);
  await fillEntry(phone, 'Service entry', {
    'Service type': 'Belt <b>&"',
    Odometer: '51420',
    Cost: '462',
    Notes: 'Paid in cash',
  });
  const photo = await phone.makePhoto({ width: 1200, height: 1600, noise: 0.3 });
  await addImages(phone, 'Add image', photo);
  await saveForm(page);

  await openTab(page, 'Vault');
  await addDocument(page, phone, 'Insurance', { 'Policy number': 'NM-204811' });
  await addVehicle(page, { Nickname: 'Van', Plate: 'VN-1' });
  await openVehicle(page, 'Wagon');
  await pressButtons(page, /^Archive vehicle/, 'Archive');
  await expect(page.getByText('Wagon is archived.')).toBeVisible();
  await phone.kill();
  await phone.unlock();

  await openTab(page, 'Maintenance');
  await expect(page.getByText('No services yet')).toBeVisible();
  await pressButtons(page, /^Change vehicle, Van/);
  await choose(page, /^Wagon,/);
  await expect(getButton(page, /^Change vehicle/)).toContainText('51,420 mi · Archived');
  await expect(getButton(page, /^Belt/)).toBeVisible();

  await pressButtons(page, 'More options', 'Service history PDF', 'Preview PDF');
  const plain = await phone.lastPdf();
  expect(plain.text).toMatch(/KT-482.*Jul 1, 2026 51,420 mi Belt <b>&" Receipt 1/);
  expect(plain.text).not.toMatch(/462|Paid in cash|NM-204811|Wagon/);
  expect(plain.pages.map(({ imageCount }) => imageCount)).toEqual([1]);
  expect(plain.size).toBeLessThan(300_000);

  await expect(getButton(page, 'Share')).toBeVisible();
  await pressButtons(page, 'Back');
  for (const name of ['Receipts', 'Costs', 'Notes']) await page.getByRole('switch', { name }).click();
  await pressButtons(page, 'Preview PDF', 'Share');
  const shared = await phone.saveFile();
  expect(shared.name).toBe('Service-history-KT-482-2026-07-01.pdf');
  expect(await readPdf(shared.buffer)).toMatchObject({
    text: expect.stringMatching(/Paid in cash \$462\.00 Total: \$462\.00/),
    imageCount: 0,
  });
});
