import { expect, type Page } from '@playwright/test';

/** Its name goes on with its present value. */
export const settingRow = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) });

/** On the Settings tab. */
export async function chooseSetting(page: Page, title: string, option: string) {
  await settingRow(page, title).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}
