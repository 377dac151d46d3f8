import type { Tour } from '../Tour';

export const firstVehicleTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open();
  await phone.approve();
  await button(t('vehicles.empty.action')).waitFor();
  await see('Vault', 'empty');

  await button(t('vehicles.empty.action')).click();
  await button(t('common.save')).click();
  await page.getByText(t('vehicles.form.plateRequired')).waitFor();
  await see('VehicleForm');

  await page.getByRole('textbox', { name: t('vehicles.form.plate') }).fill('KT-482');
  await button(t('common.save')).click();
  await button(t('documents.setup.license')).waitFor();
  await see('Vault', 'first-vehicle');

  await button(t('documents.setup.license')).click();
  await button(t('common.save')).waitFor();
  await see('DocumentForm', 'new-license');
};

export const garageTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open({ sample: true });
  await phone.approve();
  await button('Family wagon').waitFor();
  await see('Vault');

  await button(t('common.quickActions')).click();
  await see('Vault', 'quick-actions');
  await button(t('documents.add')).click();
  await see('Vault', 'which-vehicle');
  await button('Family wagon').click();
  await see('Vault', 'which-document');
  await button(t('common.close')).click();

  await button('Family wagon').click();
  await button(t('vehicles.edit')).waitFor();
  await see('VehicleDetail');

  await button(t('vehicles.edit')).click();
  await page.getByRole('radio', { name: t('vehicles.form.km') }).click();
  await button(t('common.save')).click();
  await button(t('vehicles.unitChange.convert')).waitFor();
  await see('VehicleForm', 'unit-change');
  await button(t('vehicles.unitChange.convert')).click();

  await button(t('vehicles.archive.action')).click();
  await button(t('vehicles.archive.confirm')).click();
  await button(t('vehicles.archive.count', { count: 1 })).click();
  await button('Family wagon').click();
  await button(t('vehicles.archive.bringBack')).waitFor();
  await see('VehicleDetail', 'archived');
};
