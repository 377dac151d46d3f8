import { layoutFaults } from '../screens/layoutFaults';
import { expect, test } from '../support/e2e';

/** Renders `text` in a box that is exactly four characters wide, with react-native-web's whitespace handling. */
const renderText = (page, text) =>
  page.setContent(
    `<div id="root"><p style="font: 40px monospace; width: 4ch; white-space: pre-wrap">${text}</p></div>`,
  );

test('the layout check reports a word wider than its box', async ({ page }) => {
  await renderText(page, 'Registration');
  expect(await page.evaluate(layoutFaults)).toEqual(['Overflows: Registration']);
});

test('the layout check ignores the space at a line break', async ({ page }) => {
  await renderText(page, '8:30 PM');
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});
