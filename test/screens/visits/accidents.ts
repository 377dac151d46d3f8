import type { Tour } from '../Tour';

export const accidentsTour: Tour = async ({ page, phone, t, button, see }) => {
  const step = (name) => page.getByRole('tab', { name: t(`accidents.step.${name}`) }).click();
  const field = (key) => page.getByRole('textbox', { name: t(key), exact: true });
  const bringToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

  await phone.open();
  await phone.unlock();
  await page.getByRole('tab', { name: t('shell.tabs.accidents') }).click();
  await page.getByText(t('accidents.list.emptyTitle')).waitFor();
  await see('Accidents', 'empty');

  await button(t('accidents.list.new')).click();
  await field('accidents.scene.address').waitFor();
  await see('ReportWizard', '1-scene');
  await field('accidents.scene.address').fill('Mill Road at 4th Avenue');
  await button(t('accidents.gps.use')).click();
  await page.getByRole('radio', { name: t('accidents.own.rental') }).click();
  await field('accidents.field.ownVehicle').fill('Kia Soul');
  await field('accidents.field.ownPlate').fill('9RNT204');
  await field('accidents.field.ownInsurer').fill('Northwind Mutual');
  await field('accidents.field.ownPolicyNo').fill('NM-204811');
  await bringToTop(field('accidents.scene.address'));
  await see('ReportWizard', '1-scene-rental');

  await step('people');
  await see('ReportWizard', '2-people');
  await button(t('accidents.me.details')).click();
  await field('accidents.field.myName').fill('Alex Sample');
  await field('accidents.field.myPhone').fill('(510) 555-0142');
  await button(t('accidents.exchange.show')).click();
  await see('ExchangeCard');
  await button(t('trafficStop.exit')).click();
  await phone.approve();
  await button(t('accidents.drivers.add')).click();
  await field('accidents.field.name').fill('Jordan Example');
  await bringToTop(page.getByRole('heading', { name: t('accidents.drivers.heading') }));
  await see('ReportWizard', '2-people-driver');

  await step('photos');
  await button(t('accidents.shot.wholeScene')).click();
  await phone.answer('Take picture');
  await button(t('accidents.photos.numbered', { number: 1 })).click();
  await field('accidents.photos.caption').fill('Junction, looking north');
  await see('ReportWizard', '3-photo-sheet');
  await button(t('common.done')).click();
  await button(t('accidents.shot.myDamage')).click();
  await phone.answer('Take picture');
  await button(t('accidents.photos.numbered', { number: 2 })).waitFor();
  await see('ReportWizard', '3-photos');

  await step('notes');
  await phone.fillStorage();
  await field('accidents.notes.description').fill('I had stopped at the red light when the van ran into my car.');
  await page.getByRole('radio', { name: t('accidents.road.wet') }).click();
  await button(t('common.retry')).waitFor();
  await see('ReportWizard', '4-notes-storage-full');
  await phone.freeStorage();
  await button(t('common.retry')).click();
  const mine = button(t('accidents.vehicle.mine', { letter: 'A' }));
  await mine.click();
  await page.getByRole('checkbox', { name: t('diagrams.points.rear'), exact: true }).click();
  await bringToTop(mine);
  await see('ReportWizard', '4-notes-vehicle');

  await step('review');
  await see('ReportWizard', '5-review');
  await button(t('common.close')).click();
  await page.getByRole('button', { name: 'Mill Road' }).waitFor();
  await see('Accidents');
};
