import { FUELIO, OPEN_SHEET } from '../features/transfer/files';
import { expect, test } from '../support/e2e';
import { pressButtons } from './steps/controls';
import { addEntry, choose, openTab, startMaintenance } from './steps/maintenance';
import { csvFile } from './steps/transfer';

test('a spreadsheet is previewed, asked about, kept across a lock and imported once', async ({ phone, page }) => {
  const importBoth = page.getByRole('button', { name: 'Import 2 entries' });
  async function answerQuestions() {
    await page.getByRole('button', { name: /^Invoice/ }).click();
    await choose(page, 'Notes');
    await choose(page, 'Mar 4, 2025');
    await choose(page, 'Kilometers');
    await page.getByRole('textbox', { name: 'Currency' }).fill('eur');
  }

  await startMaintenance(phone);
  await pressButtons(page, 'Import history');
  await phone.chooseFiles('Choose a file', csvFile(Buffer.from('Datum;Arbeit\n14.03.2025;Ölwechsel', 'latin1')));
  await expect(page.getByRole('alert')).toContainText('save it as CSV UTF-8');

  await phone.chooseFiles('Choose a file', csvFile(OPEN_SHEET));
  await expect(page.getByText('“sometime” is not a date')).toBeVisible();
  await expect(page.getByText('A total of other rows.')).toBeVisible();
  await expect(importBoth).toBeDisabled();
  await answerQuestions();
  await expect(page.getByText('29,950 mi on Mar 4, 2025, then 29,764 mi on May 6, 2025')).toBeVisible();

  await phone.background(60);
  await expect(page.getByText('Brakes')).toBeHidden();
  await phone.unlock();
  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(page.getByText('€1,319.50')).toBeVisible();
  await expect(page.getByText(/^Read as: Kilometers.*EUR$/)).toBeVisible();
  await importBoth.click();
  await expect(page.getByRole('heading', { name: '2 entries imported' })).toBeVisible();
  await pressButtons(page, 'View history');
  await expect(page.getByRole('button', { name: 'Brakes, May 6 · 29,764 mi, €1,240.00' })).toHaveCount(1);

  await pressButtons(page, 'More options', 'Import history');
  await phone.chooseFiles('Choose a file', csvFile(OPEN_SHEET));
  await answerQuestions();
  await expect(page.getByText('Nothing new.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  expect((await phone.files()).filter(({ bytes }) => bytes.includes('A-52'))).toEqual([]);
});

test('an export keeps a formula as text, and brings every vehicle to a new phone', async ({
  phone,
  page,
  otherPhone,
}) => {
  await startMaintenance(phone);
  await addEntry(phone, 'Service entry', {
    Odometer: '52000',
    'Service type': 'Oil change',
    Cost: '84.50',
    Notes: '=1+1',
  });
  await pressButtons(page, 'More options', 'Import history');
  await phone.chooseFiles('Choose a file', csvFile(FUELIO));
  await page.getByRole('button', { name: /^Choose a vehicle/ }).click();
  await choose(page, 'A new vehicle');
  await pressButtons(page, 'Import 4 entries', 'View history', 'More options', 'Export as CSV');
  expect(String((await phone.saveFile()).buffer).match(/^(Red van|Wagon),/gm)).toEqual(Array(4).fill('Red van,'));

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Export as CSV/ }).click();
  const file = await phone.saveFile();
  expect(file.name).toBe('Glovekeep-history-2026-07-01.csv');
  expect(String(file.buffer)).toContain(`Wagon,KT-482,Service,2026-07-01,52000,mi,Oil change,84.50,USD,,,,,,"'=1+1"`);

  await otherPhone.open({ now: '2026-07-01T10:00' });
  await otherPhone.unlock();
  await openTab(otherPhone.page, 'Maintenance');
  await pressButtons(otherPhone.page, 'Import history');
  await otherPhone.chooseFiles('Choose a file', file);
  await pressButtons(otherPhone.page, 'Import 5 entries', 'View history');
  await openTab(otherPhone.page, 'Settings');
  await otherPhone.page.getByRole('button', { name: /^Export as CSV/ }).click();
  expect(String((await otherPhone.saveFile()).buffer)).toBe(String(file.buffer));
});
