import type { Tour } from '../Tour';

export const lockTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open();
  await phone.refuse();
  await page.getByText(t('lock.refused')).waitFor();
  await see('Lock');

  await phone.setScreenLock(false);
  await phone.background(1);
  await page.getByText(t('lock.noScreenLock')).waitFor();
  await see('Lock', 'no-screen-lock');

  await phone.setScreenLock(true);
  await phone.kill();
  await phone.approve();
  await page.getByRole('tab', { name: t('shell.tabs.vault') }).waitFor();
  await phone.loseKeys();
  await phone.kill();
  await phone.approve();
  await button(t('lock.fresh.action')).waitFor();
  await see('Lock', 'key-missing');

  await button(t('lock.fresh.action')).click();
  await see('Lock', 'start-fresh');
};
