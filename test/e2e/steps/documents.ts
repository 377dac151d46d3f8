import type { Page } from '@playwright/test';

import type { BrowserPhone } from '@/test/support/e2e';

import { fillFields } from './controls';
import { saveForm } from './vehicles';

const DATE_FIELDS = ['Issued', 'Starts', 'Expires'];

/** Fills the open document form by label; dates are YYYY-MM-DD. */
export async function fillDocument(page: Page, phone: BrowserPhone, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) {
    if (DATE_FIELDS.includes(label)) await phone.setDate(label, value);
    else await fillFields(page, { [label]: value });
  }
}

/** A chip on the Vault tab, which opens its document. */
export const chip = (page: Page, paper: 'License' | 'Registration' | 'Insurance', status: string) =>
  page.getByRole('button', { name: `${paper}, ${status}`, exact: true });

/** From the Vault tab, and back to it: adds the paper to the first vehicle that lacks it. */
export async function addDocument(page: Page, phone: BrowserPhone, paper, fields: Record<string, string>) {
  await chip(page, paper, 'Missing').first().click();
  await fillDocument(page, phone, fields);
  await saveForm(page);
}
