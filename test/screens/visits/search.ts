import type { Tour } from '../Tour';

export const searchTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open({ sample: true });
  await phone.approve();
  await button(t('search.title')).click();
  await page.getByText(t('search.start.title')).waitFor();
  await see('Search', 'start');

  await page.getByRole('textbox').fill('mil');
  await button(t('search.more.services')).waitFor();
  await see('Search');

  await page.getByRole('textbox').fill('zeppelin');
  await page.getByText(t('search.none.title')).waitFor();
  await see('Search', 'nothing');
};
