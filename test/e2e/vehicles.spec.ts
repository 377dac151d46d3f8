import { expect, test } from '@/test/support/e2e';

import { addDocument, chip } from './steps/documents';
import { fillFields, getButton, getField } from './steps/controls';
import { addVehicle, deleteVehicle, openVehicle, saveForm } from './steps/vehicles';

test('acceptance 2: a new vehicle’s card shows three missing chips, and each paper is one tap away', async ({
  page,
  phone,
}) => {
  await phone.open();
  await phone.unlock();
  await getButton(page, 'Add your first vehicle').click();
  await page.getByLabel('Plate').fill('KT-482');
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(getButton(page, 'KT-482')).toBeVisible();
  await expect(page.getByText(/missing/i)).toHaveCount(3);
  for (const [paper, step] of [
    ['License', 'Add your license'],
    ['Registration', 'Add the registration'],
    ['Insurance', 'Add the insurance'],
  ]) {
    await expect(chip(page, paper, 'Missing')).toBeVisible();
    await page.getByRole('button', { name: step }).click();
    await expect(page.getByRole('heading', { name: paper })).toBeVisible();
    await getButton(page, 'Back').click();
  }

  await phone.kill();
  await phone.unlock();
  await expect(getButton(page, 'KT-482')).toHaveCount(1);
});

test('the vehicle form keeps what was typed through bad input, Back, a lock and full storage', async ({
  page,
  phone,
}) => {
  await phone.open({ now: '2027-03-01T10:00' });
  await phone.unlock();
  await getButton(page, 'Add your first vehicle').click();
  await fillFields(page, { Make: 'Subaru', Model: 'Outback', Year: '2029' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(['Enter the plate.', 'Enter a year from 1900 to 2028.']);
  await fillFields(page, { Plate: ' kt-482', Year: '2028' });
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await phone.background(60);
  await phone.unlock();
  await getButton(page, /^Continue/).click();

  await expect(getField(page, 'Make')).toHaveValue('Subaru');
  await phone.fillStorage();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await phone.freeStorage();
  await saveForm(page);

  await openVehicle(page, 'Subaru Outback, 2028 · KT-482');
  await getButton(page, 'Edit vehicle').click();
  await fillFields(page, { Nickname: 'Never saved' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Edit vehicle').click();
  await expect(getField(page, 'Nickname')).toHaveValue('');
  await fillFields(page, { Nickname: 'Wagon' });
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Wagon' })).toBeVisible();
  await getButton(page, 'Edit vehicle').click();
  await expect(getField(page, 'Nickname')).toHaveValue('Wagon');
});

test('one license serves every vehicle and outlasts them all', async ({ page, phone }) => {
  await phone.open();
  await phone.unlock();
  await addVehicle(page);
  await addDocument(page, phone, 'License', { 'License number': 'D4821937' });
  await addVehicle(page, { Plate: 'RNG-104' });
  await expect(chip(page, 'License', 'Valid')).toHaveCount(2);

  await deleteVehicle(page, 'KT-482');
  await deleteVehicle(page, 'RNG-104');
  await expect(getButton(page, 'Add your first vehicle')).toBeVisible();
  await getButton(page, /^License, .*Valid$/).click();
  await expect(getField(page, 'License number')).toHaveValue('D4821937');
});

test('changing the unit of a vehicle with history asks whether to convert or relabel', async ({ page, phone }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await openVehicle(page, 'Family wagon');
  await expect(page.getByText('52,000 mi', { exact: true })).toBeVisible();

  await getButton(page, 'Edit vehicle').click();
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Convert').click();
  await expect(page.getByText('83,686 km', { exact: true })).toBeVisible();

  await getButton(page, 'Edit vehicle').click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Only relabel').click();
  await expect(page.getByText('83,686 mi', { exact: true })).toBeVisible();
});

test('an archived vehicle is out of the list, reminders and Traffic Stop until it is brought back', async ({
  page,
  phone,
}) => {
  const reminders = async () => (await phone.notifications()).length;
  await phone.open({ now: '2027-03-01T10:00' });
  await phone.unlock();
  await addVehicle(page, { Plate: 'SOLD-1' });
  await addDocument(page, phone, 'Insurance', { 'Policy number': 'NM-1', Expires: '2027-03-21' });
  await addVehicle(page);
  await expect.poll(reminders).toBe(2);

  await openVehicle(page, 'SOLD-1');
  await getButton(page, /^Archive vehicle/).click();
  await getButton(page, 'Archive').click();
  await expect(getButton(page, '1 archived vehicle')).toBeVisible();
  await expect(getButton(page, /SOLD-1/)).toHaveCount(0);
  await expect.poll(reminders).toBe(0);

  await getButton(page, 'Traffic Stop').click();
  await expect(page.getByText('No documents added')).toBeVisible();
  await getButton(page, 'Exit').click();
  await phone.approve();

  await getButton(page, '1 archived vehicle').click();
  await openVehicle(page, 'SOLD-1');
  await expect(getButton(page, 'Insurance, 20 days left, Expiring')).toBeVisible();
  await getButton(page, 'Bring back').click();
  await expect.poll(reminders).toBe(2);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Insurance expires in 20 days, SOLD-1/)).toBeVisible();
});
