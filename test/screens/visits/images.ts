import { pdfCard } from '@/test/e2e/steps/images';
import { holdUp } from '@/test/e2e/steps/scanning';
import { licensePayload } from '@/test/features/scanning/specimen';

import type { Tour } from '../Tour';

export const imagesAndScanningTour: Tour = async ({ page, phone, t, button, see }) => {
  await phone.open({ sample: true });
  await phone.approve();
  await button(`${t('documents.kinds.license.name')}, `).click();
  await button(t('images.named.tidy', { name: '' })).waitFor();
  await see('DocumentForm', 'sides');
  await button(t('images.named.tidy', { name: '' })).click();
  await button(t('images.tidy.trim')).click({ clickCount: 3, delay: 20 });
  await see('DocumentForm', 'crop');
  await button(t('common.close')).click();

  await button(t('scanning.license.title')).click();
  await see('DocumentForm', 'scanner');
  await holdUp(phone, 'PDF417', licensePayload());
  await button(t('scanning.use')).waitFor();
  await see('DocumentForm', 'scanned');
  await button(t('common.close')).click();
  await button(t('common.back')).click();

  await button(`${t('documents.kinds.insurance.name')}, ${t('documents.status.missing')}`).click();
  await button(t('images.add.image')).click();
  await see('DocumentForm', 'sources');
  await phone.chooseFiles(button(t('images.source.pdf')), pdfCard());
  await page.locator('canvas').waitFor();
  await see('DocumentForm', 'pdf');
  await button(t('images.pdf.use')).click();
  await button(t('images.named.options', { name: '' })).click();
  await see('DocumentForm', 'slot-options');
  await button(t('common.close')).click();

  await button(t('common.save')).click();
  await button(t('trafficStop.title')).click();
  await button(t('common.close')).waitFor();
  await button('Old truck').click();
  await page.getByRole('radio', { name: t('documents.kinds.insurance.name') }).click();
  await see('TrafficStop', 'pdf-card');
};
