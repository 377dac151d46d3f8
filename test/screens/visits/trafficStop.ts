import type { Tour } from '../Tour';

export const trafficStopTour: Tour = async ({ phone, t, button, see }) => {
  await phone.open({ sample: true });
  await phone.approve();
  await button(t('trafficStop.title')).click();
  await button(t('common.close')).waitFor();
  await see('TrafficStop', 'choice');

  await button('Family wagon').click();
  const picture = button(t('trafficStop.zoom', { name: '' }));
  await picture.locator('img').waitFor();
  await see('TrafficStop');

  await picture.click();
  await button(t('images.turn')).click();
  await button(t('images.zoomIn')).click();
  await see('TrafficStop', 'zoomed');
};
