import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills text fields by their labels. */
export async function fillFields(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
}

/** Saves a form and waits until it has closed. */
export async function saveForm(page: Page) {
  const save = button(page, 'Save');
  await save.click();
  await expect(save).toBeHidden();
}

/** From the Vault tab, and back to it. `fields` go by label. */
export async function addVehicle(page: Page, fields: Record<string, string> = { Plate: 'KT-482' }) {
  await button(page, /^Add (your first )?vehicle$/).click();
  await fillFields(page, fields);
  await saveForm(page);
  await expect(button(page, new RegExp(`${fields.Plate.trim()}$`, 'i'))).toBeVisible();
}

/** From the Vault tab. */
export async function openVehicle(page: Page, title: string) {
  await button(page, new RegExp(`^${title}`)).click();
  await expect(button(page, 'Edit vehicle')).toBeVisible();
}

/** From the Vault tab, and back to it. */
export async function deleteVehicle(page: Page, title: string) {
  await openVehicle(page, title);
  await button(page, 'Edit vehicle').click();
  await button(page, 'Delete vehicle').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Vault' })).toBeVisible();
}
