import { dragOnSketch } from '../../e2e/steps/diagrams';
import { pdfView } from '../../e2e/steps/report';
import type { Tour } from '../Tour';

export const reportTour: Tour = async ({ page, phone, t, button, see }) => {
  const tab = (key) => page.getByRole('tab', { name: t(key) }).click();

  await phone.open({ sample: true });
  await phone.unlock();
  await tab('shell.tabs.accidents');
  await page.getByRole('button', { name: 'Mill Road' }).click();
  await tab('accidents.step.notes');
  await button(t('diagrams.sketch.edit')).scrollIntoViewIfNeeded();
  await see('ReportWizard', 'sketch-card');
  await button(t('diagrams.sketch.edit')).click();
  await dragOnSketch(page, [186, 196], [186, 120], [176, 134], [186, 120], [196, 134]);
  await page.getByRole('radio', { name: t('diagrams.car.mine', { letter: 'A' }) }).click();
  await see('ReportWizard', 'sketch');
  await button(t('common.done')).click();

  await tab('accidents.step.review');
  await phone.setPrintingFails(true);
  await button(t('accidents.review.preview')).click();
  await button(t('common.retry')).waitFor();
  await see('ReportPreview', 'failed');

  await phone.setPrintingFails(false);
  await button(t('common.retry')).click();
  await pdfView(page).locator('canvas').first().waitFor();
  await see('ReportPreview');

  await button(t('pdf.share')).click();
  await phone.answer('Cancel');
  await page.getByText(t('report.markedShared')).waitFor();
  await see('ReportPreview', 'shared');
};
