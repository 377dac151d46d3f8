import type { Tour } from '../Tour';

export const maintenanceTour: Tour = async ({ page, phone, t, button, see }) => {
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();
  const back = () => button(t('common.back')).click();
  async function add(kind) {
    await button(t('maintenance.add')).click();
    await button(`${t(`maintenance.${kind}.name`)},`).click();
    await button(t('common.save')).waitFor();
  }

  await phone.open({ sample: true });
  await phone.unlock();
  await page.getByRole('tab', { name: t('shell.tabs.maintenance') }).click();
  await button(t('maintenance.statistics.spentOnService')).waitFor();
  await see('Maintenance');

  await button(t('maintenance.statistics.spentOnService')).click();
  await page.getByText(t('maintenance.statistics.economy')).waitFor();
  await see('Statistics');
  await back();

  await choose(t('maintenance.sections.mileage'));
  await page.getByRole('button', { name: /mpg/ }).first().waitFor();
  await see('Maintenance', 'mileage');

  await choose(t('maintenance.sections.schedule'));
  await page
    .getByRole('progressbar', { name: t('maintenance.due.used') })
    .first()
    .waitFor();
  await see('Maintenance', 'schedule');

  await add('schedule');
  await see('ScheduleForm');
  await back();

  await add('service');
  await see('ServiceForm');
  await back();

  await button(t('maintenance.more')).click();
  await see('Maintenance', 'more');
  await button(t('history.entry')).click();
  await button(t('history.preview')).waitFor();
  await see('ServiceHistory');
  await button(t('history.preview')).click();
  await button(t('pdf.share')).waitFor();
  await see('ServiceHistoryPreview');
  await back();
  await button(t('history.preview')).waitFor();
  await back();

  await add('fillUp');
  await page.getByRole('textbox', { name: t('maintenance.fields.odometer') }).fill('100');
  await page.getByRole('textbox', { name: t('maintenance.fields.quantity') }).fill('12');
  await see('ReadingForm');
  await button(t('common.save')).click();
  await button(t('maintenance.warning.confirm')).waitFor();
  await see('ReadingForm', 'lower');
};

export const emptyMaintenanceTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open();
  await phone.unlock();
  await page.getByRole('tab', { name: t('shell.tabs.maintenance') }).click();
  await page.getByText(t('maintenance.noVehicle.message')).waitFor();
  await see('Maintenance', 'no-vehicle');

  await button(t('maintenance.noVehicle.action')).click();
  await page.getByRole('textbox', { name: t('history.pdf.plate') }).fill('KT-482');
  await button(t('common.save')).click();
  await button(t('maintenance.service.add')).waitFor();
  await see('Maintenance', 'empty');

  await button(t('maintenance.add')).click();
  await see('Maintenance', 'add');
};
