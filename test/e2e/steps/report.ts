import { expect, type Page } from '@playwright/test';

import type { BrowserPhone } from '@/test/support/e2e';

import { goToStep } from './accidents';
import { pressButtons } from './controls';

export const pdfView = (page: Page) => page.locator('#root').getByRole('document');

export const flip = (page: Page, name: string) => page.getByRole('switch', { name }).click();

/** From any step of a report to its preview. Gives the PDF. */
export async function previewReport(phone: BrowserPhone) {
  await goToStep(phone.page, 'Review');
  await pressButtons(phone.page, 'Preview PDF');
  await expect(pdfView(phone.page).locator('canvas').first()).toBeVisible({ timeout: 60_000 });
  return phone.lastPdf();
}

export async function leavePreview(page: Page) {
  await pressButtons(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
}
