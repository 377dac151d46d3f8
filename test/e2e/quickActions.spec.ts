import { expect, test } from '@/test/support/e2e';

import { chip } from './steps/documents';
import { fillFields, getButton } from './steps/controls';
import { addVehicle, openVehicle, saveForm } from './steps/vehicles';

async function choose(page, ...options) {
  await getButton(page, 'Quick actions').click();
  for (const option of options) await getButton(page.getByRole('dialog'), option).click();
}

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.unlock();
});

test('every quick action leads somewhere without a vehicle', async ({ page, phone }) => {
  await choose(page, 'Add a document', 'License');
  await fillFields(page, { 'License number': 'D4821937' });
  await saveForm(page);

  await choose(page, 'Traffic Stop');
  await expect(page.getByText('D4821937')).toBeVisible();
  await getButton(page, 'Exit').click();
  await phone.approve();

  await choose(page, 'Log mileage');
  await expect(page.getByRole('heading', { name: 'New vehicle' })).toBeVisible();
  await getButton(page, 'Back').click();

  await choose(page, 'Report an accident');
  await expect(getButton(page, 'Use my location')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('quick actions ask for the vehicle only when there are several', async ({ page }) => {
  await addVehicle(page);
  await choose(page, 'Log mileage');
  await fillFields(page, { Odometer: '52000' });
  await saveForm(page);
  await choose(page);
  await expect(page.getByText('Last reading 52,000 mi')).toBeVisible();
  await getButton(page, 'Close').click();

  await addVehicle(page, { Plate: 'RNG-104' });
  await choose(page, 'Log mileage', 'RNG-104');
  await fillFields(page, { Odometer: '198600' });
  await saveForm(page);
  await choose(page, 'Add a document', 'RNG-104', 'Insurance');
  await fillFields(page, { 'Policy number': 'NM-2' });
  await saveForm(page);

  await expect(chip(page, 'Insurance', 'Missing')).toHaveCount(1);
  await openVehicle(page, 'RNG-104');
  await expect(page.getByText('198,600 mi')).toBeVisible();
  await expect(getButton(page, /^Insurance, .*Valid$/)).toBeVisible();
});
