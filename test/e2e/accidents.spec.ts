import { expect, test } from '@/test/support/e2e';

import {
  addParty,
  addPhotos,
  captionPhoto,
  goToStep,
  listedReport,
  openReport,
  option,
  photoCard,
  photoCount,
  startReport,
  untilSaved,
} from './steps/accidents';
import { fillFields, getField, pressButtons } from './steps/controls';
import { scanLicense } from './steps/scanning';
import { deleteVehicle } from './steps/vehicles';

async function centerOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('acceptance 6: a draft survives a kill, and resumes at Photos with its data', async ({ page, phone }) => {
  await phone.open({ now: '2027-01-07T08:42' });
  await phone.unlock();
  await startReport(page);
  await fillFields(page, { Address: 'Mill Road at 4th Avenue', 'Other vehicle': 'Gray van' });
  await pressButtons(page, 'Use my location');
  await pressButtons(page, 'Next');
  await addParty(page, 'Driver', { Name: 'Jordan Example', Email: 'jordan@exa' });
  await addParty(page, 'Witness', { Phone: '555 0163' });
  await pressButtons(page, 'Next');
  await addPhotos(phone, [await phone.makePhoto()]);
  await captionPhoto(page, 1, 'Rear bumper');
  await untilSaved(page);

  await phone.kill();
  await phone.unlock();
  await page.getByRole('tab', { name: 'Accidents' }).click();
  await page.getByRole('button', { name: /^Jan 7, 2027, 8:4\d.AM, Mill Road at 4th Avenue, Draft$/ }).click();
  await expect(page.getByRole('tab', { name: 'Photos', selected: true })).toBeVisible();
  await expect(photoCard(page, 1)).toContainText('Rear bumper');
  await expect(photoCard(page, 1).locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);

  await pressButtons(page, 'Back');
  await expect(getField(page, 'Email')).toHaveValue('jordan@exa');
  await expect(getField(page.getByRole('group', { name: 'Witness 1' }), 'Phone')).toHaveValue('555 0163');
  await pressButtons(page, 'Back');
  await expect(getField(page, 'Other vehicle')).toHaveValue('Gray van');
  await expect(page.getByText('37.80437, -122.27111')).toBeVisible();
});

test('a report is deleted by a swipe or its button, after a question', async ({ page, phone }) => {
  await phone.open();
  await phone.unlock();
  for (const Address of ['First Street', 'Second Street']) {
    await startReport(page);
    await fillFields(page, { Address });
    await pressButtons(page, 'Close');
  }

  await page.getByRole('button', { name: 'Delete report' }).first().click();
  await pressButtons(page, 'Cancel');
  await listedReport(page, 'First Street').hover();
  const { x, y } = await centerOf(listedReport(page, 'First Street'));
  await page.mouse.down();
  await page.mouse.move(x - 140, y, { steps: 8 });
  await page.mouse.up();
  await pressButtons(page, 'Delete');
  await expect(listedReport(page, 'Second Street')).toBeVisible();
  await expect(listedReport(page, 'First Street')).toBeHidden();

  await page.getByRole('button', { name: 'Delete report' }).click();
  await pressButtons(page, 'Delete');
  await expect(page.getByText('No accident reports')).toBeVisible();

  await page.getByRole('button', { name: 'New report' }).dblclick();
  await pressButtons(page, 'Close');
  await expect(listedReport(page, 'Draft')).toHaveCount(1);
});

test('a shared report stays shared while it is only looked at, and an edit makes it a draft', async ({
  page,
  phone,
}) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await openReport(page, '(sample), Ready');
  await pressButtons(page, 'Preview PDF');
  await pressButtons(page, 'Share');
  await phone.answer('Cancel');
  await pressButtons(page, 'Done');

  await openReport(page, '(sample), Shared');
  for (const step of ['Scene', 'People', 'Photos', 'Review', 'Notes'] as const) {
    await goToStep(page, step);
    if (step === 'Photos') await captionPhoto(page, 1, 'Junction, looking north');
  }
  await pressButtons(page, 'Close');

  await openReport(page, '(sample), Shared');
  await pressButtons(page, 'Later, from your insurer');
  await fillFields(page, { 'Claim number': 'C-90210' });
  await goToStep(page, 'Review');
  await expect(page.getByText('Last shared')).toBeVisible();
  await pressButtons(page, 'Close');
  await expect(listedReport(page, '4th Avenue (sample), Draft')).toBeVisible();
});

test('photos: the camera on any step, the shot list, and reordering by button and by drag', async ({ page, phone }) => {
  await phone.open();
  await phone.unlock();
  await startReport(page);
  await pressButtons(page, 'Take a photo');
  await phone.answer('Take picture');
  await expect(page.getByRole('img', { name: '1 photo' })).toBeVisible();
  await goToStep(page, 'Photos');
  await pressButtons(page, 'My damage, still to take');
  await phone.answer('Take picture');
  await expect(page.getByRole('button', { name: 'My damage, taken' })).toBeVisible();
  await addPhotos(phone, [await phone.makePhoto()], 3);
  await captionPhoto(page, 1, 'Junction');

  await photoCard(page, 3).click();
  await option(page, 'It shows', 'Their damage').click();
  await expect(option(page, 'Category', 'Damage')).toBeChecked();
  await pressButtons(page, 'Move up');
  await pressButtons(page, 'Move up');
  await pressButtons(page, 'Done');
  await expect(page.getByRole('button', { name: 'Their damage, taken' })).toBeVisible();
  const cards = page.getByRole('button', { name: /^Photo \d/ });
  await expect(cards).toContainText(['Their damage', 'Junction', 'My damage']);

  await photoCard(page, 1).hover();
  const resting = await photoCard(page, 1).boundingBox();
  const target = await centerOf(photoCard(page, 2));
  await page.mouse.down();
  await expect.poll(async () => (await photoCard(page, 1).boundingBox()).width).toBeGreaterThan(resting.width + 6);
  await page.mouse.move(target.x, target.y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(cards).toContainText(['Junction', 'Their damage', 'My damage']);

  await photoCard(page, 3).click();
  await pressButtons(page, 'Remove photo');
  await pressButtons(page, 'Remove');
  await expect(page.getByRole('button', { name: 'My damage, still to take' })).toBeVisible();
  await pressButtons(page, 'Close');
  await openReport(page, 'Draft');
  await expect(photoCount(page, 2)).toBeVisible();
  await expect(cards).toContainText(['Junction', 'Their damage']);
});

test('who I am: filled in by one tap, shown on a guarded card, and kept when the vehicle goes', async ({
  page,
  phone,
}) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await startReport(page);
  await fillFields(page, { Address: 'Harbor Bridge' });
  await option(page, 'My vehicle', 'Rental or borrowed').click();
  await fillFields(page, { Plate: '9RNT204' });
  await option(page, 'My vehicle', 'Family wagon').click();
  await pressButtons(page, 'Replace');
  const copy = page.getByText('KT-482 · Northwind Mutual · NM-204811');
  await expect(copy).toBeVisible();

  await goToStep(page, 'People');
  await page.getByRole('button', { name: 'Show my exchange card' }).click();
  const card = page.getByRole('group', { name: 'Exchange card' });
  await expect(card).toHaveText(
    'NameAlex SamplePhone(510) 555-0142PlateKT-482InsurerNorthwind MutualPolicy numberNM-204811',
  );
  await expect(page.locator('#root').getByRole('button')).toHaveText([/Exit/]);
  await pressButtons(page, 'Exit');
  await phone.refuse();
  await expect(card).toBeVisible();
  await pressButtons(page, 'Exit');
  await phone.approve();
  await goToStep(page, 'Scene');
  await pressButtons(page, 'Close');

  await page.getByRole('tab', { name: 'Vault' }).click();
  await deleteVehicle(page, 'Family wagon');
  await openReport(page, 'Harbor Bridge');
  await expect(option(page, 'My vehicle', 'Former vehicle')).toBeChecked();
  await expect(copy).toBeVisible();
});

test('people: safety first, a scanned license, and removing one of several', async ({ page, phone }) => {
  await phone.open();
  await phone.unlock();
  await startReport(page);
  await option(page, 'Is anyone hurt?', 'Yes').click();
  await expect(page.getByRole('alert')).toContainText('Call for help now');
  await expect(page.getByRole('button', { name: '911' })).toBeInViewport();

  await goToStep(page, 'People');
  await addParty(page, 'Person', { Name: 'Sam', 'Injuries and care given': 'Sore neck' });
  await addParty(page, 'Driver', { Plate: 'FIRST' });
  await scanLicense(phone);
  const first = page.getByRole('group', { name: 'Driver 1' });
  await expect(getField(first, 'Name')).toHaveValue(/^Robin Lee Specimen$/i);
  await expect(getField(first, 'License number')).toHaveValue('W5550172');

  const second = await addParty(page, 'Driver');
  await second.getByRole('switch', { name: 'Unknown, left the scene' }).click();
  await fillFields(second, { Plate: 'SECOND', Color: 'Red' });
  await pressButtons(page, 'Remove: Driver 1');
  await pressButtons(page, 'Remove');
  await pressButtons(page, 'Close');

  await openReport(page, 'Draft');
  await expect(page.getByRole('group', { name: /^Driver/ })).toHaveCount(1);
  await expect(getField(first, 'Plate')).toHaveValue('SECOND');
  await pressButtons(first, 'More about this driver');
  await expect(getField(first, 'Name')).toHaveValue('');
  await addParty(page, 'Witness');
  await goToStep(page, 'Review');
  await expect(page.getByRole('button', { name: '1 driver · 1 other person, Someone was hurt' })).toBeVisible();
});
