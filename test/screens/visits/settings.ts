import type { Tour } from '../Tour';

export const settingsTour: Tour = async ({ page, phone, t, button, see }) => {
  const back = () => button(t('common.back')).click();
  await phone.open({ permissions: { notifications: 'denied' } });
  await phone.approve();
  await page.getByRole('tab', { name: t('shell.tabs.settings') }).click();
  await button(t('settings.me.title')).waitFor();
  await see('Settings');

  await button(t('settings.theme.title')).click();
  await see('Settings', 'theme');
  await button(t('common.close')).click();

  await phone.fillStorage();
  await button(t('settings.lead.title')).click();
  await page.getByRole('radio').first().click();
  await page.getByText(t('problems.storageFull')).waitFor();
  await see('Settings', 'lead-storage-full');
  await button(t('common.close')).click();

  await button(t('settings.me.title')).click();
  await see('MyDetails');
  await back();

  await button(t('help.title')).click();
  await see('Help');
  await back();

  await button(t('help.about.title')).click();
  await see('About');
  await back();

  await button(t('settings.erase.title')).scrollIntoViewIfNeeded();
  await see('Settings', 'end');
  await button(t('settings.erase.title')).click();
  await page.getByRole('textbox').fill(t('settings.erase.word'));
  await see('DeleteAllData');
};

export const reminderTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open({ sample: true, permissions: { notifications: 'denied' } });
  await phone.approve();
  await button(`${t('documents.kinds.insurance.name')}, `).click();
  await page.getByText(t('reminders.permission.denied')).waitFor();
  await button(t('common.openSettings')).scrollIntoViewIfNeeded();
  await see('DocumentForm', 'reminder-denied');
};
