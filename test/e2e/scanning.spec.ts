import { leakingFiles } from '@/test/faults/leaks';
import { ELEMENTS, licensePayload } from '@/test/features/scanning/specimen';
import { expect, test } from '@/test/support/e2e';

import { chip } from './steps/documents';
import { fillFields, getButton, getField, pressButtons } from './steps/controls';
import { holdUp, scanLicense } from './steps/scanning';
import { addVehicle, saveForm } from './steps/vehicles';

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.unlock();
});

test('a license’s barcode fills the form only once confirmed', async ({ page, phone }) => {
  await addVehicle(page);
  await chip(page, 'License', 'Missing').click();
  await phone.deny('camera');
  await pressButtons(page, 'Scan barcode');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await phone.allow('camera');
  await pressButtons(page, 'Type it instead', 'Scan barcode', 'Turn the light on');
  await expect(page.locator('[data-torch=true]')).toBeVisible();

  await holdUp(phone, 'PDF417', 'A boarding pass');
  await expect(page.getByRole('alert')).toContainText('isn’t the barcode of a US or Canadian');
  await holdUp(phone, 'PDF417', licensePayload());
  await expect(page.getByRole('dialog')).toContainText('February 28, 2032');
  await pressButtons(page, 'Close');
  await expect(getField(page, 'License number')).toHaveValue('');

  await scanLicense(phone);
  await expect(getField(page, 'License number')).toHaveValue('W5550172');
  await expect(getField(page, 'Issued by')).toHaveValue('OR');
  await saveForm(page);
  await pressButtons(page, 'Traffic Stop');
  await expect(page.getByText('April 15, 2024')).toBeVisible();
  await expect(page.getByText('February 28, 2032')).toBeVisible();
  expect(leakingFiles(phone.folder, [ELEMENTS.DAQ, ELEMENTS.DAG])).toEqual([]);
});

test('a VIN suggests make and year, and a failed check digit warns without blocking', async ({ page, phone }) => {
  await pressButtons(page, 'Add your first vehicle', 'Scan the door label');
  await holdUp(phone, 'Code39', 'I4S4BSANC2K3204811');
  await pressButtons(page, 'Use these details');
  await expect(getField(page, 'VIN')).toHaveValue('4S4BSANC2K3204811');
  await expect(getField(page, 'Make')).toHaveValue('Subaru');
  await expect(getField(page, 'Year')).toHaveValue('2019');
  await expect(page.getByRole('alert')).toBeHidden();

  await fillFields(page, { Plate: 'B-GK 27', Make: '', Year: '', VIN: 'wvw zzz 1kz 8w 100200' });
  await expect(page.getByRole('alert')).toContainText('check digit');
  await pressButtons(page, 'Fill that in');
  await expect(getField(page, 'Year')).toHaveValue('');
  await saveForm(page);
  await expect(getButton(page, /^Volkswagen/)).toBeVisible();
});
