import { expect, test } from '@/test/support/e2e';

import { goToStep, openReport, option, startReport, untilSaved } from './steps/accidents';
import { pressButtons } from './steps/controls';
import { dragOnSketch, sketchCanvas } from './steps/diagrams';

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

test('a sketch is made by finger or by buttons, scrolls nothing, is undone, and survives a kill', async ({
  page,
  phone,
}) => {
  const canvas = sketchCanvas(page);
  const carAt = (x, y, heading) => canvas.locator(`[transform="translate(${x} ${y}) rotate(${heading})"]`).first();
  const line = canvas.locator('[d^="M40 300L"]');
  const scrolled = () =>
    page.locator('#root div').evaluateAll((boxes) => boxes.map((box) => box.scrollTop).filter(Boolean));

  await phone.open();
  await phone.unlock();
  await startReport(page);
  await goToStep(page, 'Notes');
  await page.getByRole('button', { name: 'Draw a sketch' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await option(page, 'Road layout', 'Roundabout').click();
  await option(page, 'Cars', 'My car (A)').click();

  const before = await scrolled();
  await dragOnSketch(page, [186, 238], [200, 220], [230, 200]);
  await expect(carAt(230, 200, 0)).toBeVisible();
  await dragOnSketch(page, [272, 200], [260, 230], [230, 250]);
  await expect(carAt(230, 200, 90)).toBeVisible();
  await dragOnSketch(page, [40, 300], [45, 200], [50, 20]);
  await expect(line).toBeVisible();
  expect(await scrolled()).toEqual(before);

  await pressButtons(page, 'Move left');
  await pressButtons(page, 'Rotate left');
  await expect(carAt(217, 200, 75)).toBeVisible();
  await pressButtons(page, 'Clear the sketch');
  await expect(line).toBeHidden();
  await pressButtons(page, 'Undo');
  await pressButtons(page, 'Undo');
  await pressButtons(page, 'Done');
  await untilSaved(page);

  await phone.kill();
  await phone.unlock();
  await openReport(page, 'Draft');
  await page.getByRole('button', { name: 'Edit the sketch' }).click();
  await expect(option(page, 'Road layout', 'Roundabout')).toBeChecked();
  await expect(line).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect(line).toBeHidden();
  await expect(carAt(217, 200, 90)).toBeVisible();
});
