import { csvFile } from '../../e2e/steps/transfer';
import { DRIVVO_WEB, OPEN_SHEET } from '../../features/transfer/files';
import type { Tour } from '../Tour';

export const importTour: Tour = async ({ page, phone, t, button, see }) => {
  const heading = (name) => page.getByRole('heading', { name });

  await phone.open();
  await phone.unlock();
  await page.getByRole('tab', { name: t('shell.tabs.maintenance') }).click();
  await button(t('transfer.import.title')).click();
  await heading(t('transfer.start.title')).waitFor();
  await see('ImportHistory');

  await phone.chooseFiles(button(t('transfer.start.choose')), csvFile(DRIVVO_WEB, 'drivvo.csv'));
  await heading(t('transfer.found.title')).waitFor();
  await see('ImportHistory', 'new-vehicles');
  await heading(t('transfer.found.entries')).scrollIntoViewIfNeeded();
  await see('ImportHistory', 'found');

  await button(t('transfer.import.entries', { count: 3 })).click();
  await button(t('transfer.done.view')).waitFor();
  await see('ImportHistory', 'done');

  await phone.chooseFiles(button(t('transfer.done.another')), csvFile(OPEN_SHEET, 'Wagon log.csv'));
  await button('Invoice').waitFor();
  await see('ImportHistory', 'questions');
  await button('Invoice').click();
  await see('ImportHistory', 'column');
  await page.getByRole('radio', { name: t('transfer.roles.notes') }).click();
  await button(t('transfer.vehicle.choose')).click();
  await see('ImportHistory', 'vehicle');
  await page.getByRole('radio', { name: 'Moto' }).click();
  await page.getByRole('radio', { name: /2025/ }).first().click();
  await heading(t('transfer.backwards.title', { count: 1 })).scrollIntoViewIfNeeded();
  await see('ImportHistory', 'remarks');
};
