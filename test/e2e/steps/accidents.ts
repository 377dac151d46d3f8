import { expect, type Locator, type Page } from '@playwright/test';

import type { BrowserPhone } from '@/test/support/e2e';
import type { ChosenFile } from '@/test/support/photos';

import { fillFields, getField, pressButtons } from './controls';

type Within = Page | Locator;

export const option = (within: Within, question: string, name: string) =>
  within.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });

export const saveState = (page: Page, state: 'Saved' | 'Not saved') => page.getByText(state, { exact: true });

export const untilSaved = (page: Page) => expect(saveState(page, 'Saved')).toBeVisible({ timeout: 120_000 });

/** From any tab to the Scene step of a new report. */
export async function startReport(page: Page) {
  await page.getByRole('tab', { name: 'Accidents' }).click();
  await pressButtons(page, 'New report');
  await expect(getField(page, 'Address')).toBeVisible();
}

export const listedReport = (page: Page, text: string) => page.getByRole('button', { name: text });

/** From any tab. `text` is part of its place or status. */
export async function openReport(page: Page, text: string) {
  await page.getByRole('tab', { name: 'Accidents' }).click();
  await listedReport(page, text).click();
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
}

export async function goToStep(page: Page, name: 'Scene' | 'People' | 'Photos' | 'Notes' | 'Review') {
  await page.getByRole('tab', { name }).click();
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}

/** On People. Gives the new card. A `Person` needs "Passengers and injured people" unfolded. */
export async function addParty(page: Page, kind: 'Driver' | 'Witness' | 'Person', fields: Record<string, string> = {}) {
  const number = (await page.getByRole('group', { name: new RegExp(`^${kind} \\d`) }).count()) + 1;
  await pressButtons(page, `Add ${kind.toLowerCase()}`);
  const card = page.getByRole('group', { name: `${kind} ${number}`, exact: true });
  await fillFields(card, fields);
  return card;
}

export const photoCount = (page: Page, count: number) => page.getByText(`stand. ${count} of 30.`);

/** On Photos. `total` is how many the report holds afterwards. */
export async function addPhotos(phone: BrowserPhone, files: ChosenFile[], total = files.length) {
  await phone.chooseFiles('Gallery', files);
  await expect(photoCount(phone.page, total)).toBeVisible({ timeout: 20_000 + files.length * 10_000 });
}

export const photoCard = (page: Page, number: number) =>
  page.getByRole('button', { name: new RegExp(`^Photo ${number},`) });

export async function captionPhoto(page: Page, number: number, caption: string) {
  await photoCard(page, number).click();
  await getField(page, 'Caption').fill(caption);
  await pressButtons(page, 'Done');
  await expect(photoCard(page, number)).toContainText(caption);
}
