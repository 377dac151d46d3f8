import { truncateSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@/test/support/e2e';

import { addDocument, chip } from './steps/documents';
import { fillFields, getButton, pressButtons } from './steps/controls';
import { addImages, pixelsOf, slideFingers } from './steps/images';
import { addVehicle, saveForm } from './steps/vehicles';

const picture = (page, name) => page.getByRole('img', { name, exact: true });
const card = (page, name) => page.getByRole('radio', { name, exact: true });

test('acceptance 4: a stop shows both sides of the license, offers no editing, and exit asks for authentication', async ({
  page,
  phone,
}) => {
  await phone.open();
  await phone.unlock();
  await addVehicle(page);
  await chip(page, 'License', 'Missing').click();
  await addImages(phone, 'Add front');
  await addImages(phone, 'Add back');
  await saveForm(page);

  await pressButtons(page, 'Traffic Stop');
  for (const side of ['License: Front', 'License: Back']) {
    await expect(picture(page, side)).toBeInViewport({ ratio: 0.99 });
    expect(await pixelsOf(picture(page, side))).toMatchObject({ red: 'topLeft' });
  }
  await expect(page.getByText('You may be asked for the original.')).toBeVisible();
  const controls = page.locator('#root').getByRole('button');
  expect(await controls.evaluateAll((all) => all.map((control) => control.ariaLabel))).toEqual([
    'Exit',
    'Zoom: License: Front',
    'Zoom: License: Back',
  ]);
  await expect(page.getByRole('textbox').or(page.getByRole('tab'))).toHaveCount(0);
  expect(await phone.isKeptAwake()).toBe(true);

  await pressButtons(page, 'Exit');
  await phone.refuse();
  await expect(picture(page, 'License: Front')).toBeVisible();
  await pressButtons(page, 'Exit');
  await phone.approve();
  await expect(page.getByRole('tab', { name: 'Vault' })).toBeVisible();
  await expect.poll(() => phone.isKeptAwake()).toBe(false);
});

test('a stop keeps to the chosen vehicle, swipes between its cards, and resumes after a lock', async ({
  page,
  phone,
}) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await pressButtons(page, 'Traffic Stop', 'Close', 'Traffic Stop', /^Commuter/);
  await expect(page.getByText('D4821937')).toBeInViewport();
  await expect(page.getByRole('button', { name: /Family wagon|Old truck/ })).toHaveCount(0);
  // The last card is drawn before any swipe.
  await expect(page.locator('img[alt^="Insurance"]')).toBeAttached();

  await slideFingers(page, [340, 250, 40, 250]);
  await expect(card(page, 'Registration')).toBeChecked();
  await expect(page.getByText('R-9154072')).toBeInViewport();
  // A drag past the middle counts even if it ends without speed.
  await page.mouse.move(340, 250);
  await page.mouse.down();
  await page.mouse.move(40, 250, { steps: 8 });
  await page.mouse.move(40, 280, { steps: 30 });
  await page.mouse.up();
  await expect(card(page, 'Insurance')).toBeChecked();
  await expect(page.getByText('NM-318650')).toBeInViewport({ ratio: 0.99 });

  await pressButtons(page, /^Zoom: Insurance/);
  await phone.background(60);
  await expect(page.locator('img[src^="data:"]')).toHaveCount(0);
  expect(await phone.isKeptAwake()).toBe(false);
  await phone.unlock();
  await pressButtons(page, /^Continue/);
  await expect(page.getByRole('heading', { name: 'Commuter' })).toBeVisible();
  await pressButtons(page, 'Exit');
  await phone.approve();
  await expect(getButton(page, 'Traffic Stop')).toBeVisible();
});

test('a picture zooms and pans by tap, pinch and drag, and by buttons alone', async ({ page, phone }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await pressButtons(page, 'Traffic Stop', /^Family wagon/, 'Zoom: License: Front');
  const shown = (measure) =>
    expect.poll(async () => Math.round((await page.getByRole('dialog').getByRole('img').boundingBox())[measure]));
  await shown('width').toBe(390);

  await pressButtons(page, 'Zoom in');
  await shown('x').toBe(-195);
  await pressButtons(page, 'Move right', 'Move right');
  await shown('x').toBe(-390);
  await pressButtons(page, 'Zoom out');
  await shown('width').toBe(390);

  await page.mouse.click(195, 420);
  await shown('width').toBe(975);
  await slideFingers(page, [300, 300, 80, 300]);
  await shown('x').toBeLessThan(-440);
  await slideFingers(page, [170, 300, 70, 300], [220, 300, 320, 300]);
  await shown('width').toBeGreaterThan(1500);

  await pressButtons(page, 'Turn');
  await shown('width').toBe(390);
  await shown('height').toBeGreaterThan(560);
  await pressButtons(page, 'Next image');
  await expect(page.getByRole('heading', { name: 'License: Back' })).toBeVisible();
  await pressButtons(page, 'Close');
  await expect(getButton(page, 'Exit')).toBeVisible();
});

test('an empty stop says so, the pinning tip stays outside it, and one damaged image leaves the rest', async ({
  page,
  phone,
}) => {
  const tip = page.getByRole('status').filter({ hasText: 'can’t stop someone from leaving the app' });
  await phone.open();
  await phone.unlock();
  await addVehicle(page);
  await pressButtons(page, 'Traffic Stop');
  await expect(page.getByText('No documents added')).toBeVisible();
  await pressButtons(page, 'Exit');
  await phone.approve();

  await chip(page, 'License', 'Missing').click();
  await fillFields(page, { 'License number': 'W5550172' });
  await addImages(phone, 'Add front');
  const front = phone.files().find(({ name }) => name.endsWith('.full'));
  await addImages(phone, 'Add back');
  await saveForm(page);
  await addDocument(page, phone, 'Insurance', { 'Policy number': 'NM-1' });
  await expect(tip).toBeVisible();
  truncateSync(path.join(phone.folder, front.name), 500);
  await phone.kill();
  await phone.unlock();

  await pressButtons(page, 'Traffic Stop');
  await expect(page.getByText('This image is damaged')).toBeVisible();
  await expect(picture(page, 'License: Back')).toBeVisible();
  await expect(page.getByText('W5550172')).toBeInViewport();
  await expect(tip).toBeHidden();
  await card(page, 'Insurance').click();
  await expect(page.getByText('NM-1')).toBeInViewport();
  await pressButtons(page, 'Exit');
  await phone.approve();

  await pressButtons(page, 'Got it');
  await expect(tip).toBeHidden();
  await phone.kill();
  await phone.unlock();
  await expect(chip(page, 'License', 'Valid')).toBeVisible();
  await expect(tip).toBeHidden();
});

test('a notification tapped during a stop opens nothing until the driver has left it', async ({ page, phone }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await expect.poll(() => phone.notifications()).not.toEqual([]);
  const [reminder] = await phone.notifications();
  await pressButtons(page, 'Traffic Stop', /^Commuter/);
  await expect(getButton(page, 'Exit')).toBeVisible();

  await phone.tapNotification(reminder.id);
  await card(page, 'Insurance').click();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await pressButtons(page, 'Exit');
  await phone.approve();
  await expect(page.getByRole('textbox', { name: 'Policy number' })).toHaveValue('NM-204811');
});
