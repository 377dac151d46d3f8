import { dayOf, plusDays } from '@/src/shared/day';

import { DEFAULT_START_TIME } from '../../support/browserPhone';
import type { Tour } from '../Tour';

const TODAY = dayOf(new Date(DEFAULT_START_TIME));

export const renewalTour: Tour = async ({ phone, t, button, see }) => {
  await phone.open({ sample: true });
  await phone.approve();
  await button('Family wagon').click();
  await button(t('documents.kinds.insurance.name')).click();
  await button(t('documents.renew.action')).waitFor();
  await see('DocumentForm');

  await button(t('documents.renew.action')).click();
  await phone.setDate(button(t('documents.form.starts')), plusDays(TODAY, 25));
  await phone.setDate(button(t('documents.form.expires')), plusDays(TODAY, 200));
  await see('DocumentForm', 'renewal');

  await button(t('common.save')).click();
  await button(t('vehicles.edit')).waitFor();
  await see('VehicleDetail', 'gap');
};
