import { expect, type Page } from '@playwright/test';

/** Fills text fields by their labels. */
export async function fillFields(page: Page, fields: Record<string, string>) {
  for (const [name, value] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Saves a form and waits until it has closed. */
export async function saveForm(page: Page) {
  const save = page.getByRole('button', { name: 'Save', exact: true });
  await save.click();
  await expect(save).toBeHidden();
}

/** From the Vault tab, and back to it. `fields` go by label. */
export async function addVehicle(page: Page, fields: Record<string, string> = { Plate: 'KT-482' }) {
  await page.getByRole('button', { name: /^Add (your first )?vehicle$/ }).click();
  await fillFields(page, fields);
  await saveForm(page);
  await expect(page.getByRole('button', { name: new RegExp(`${fields.Plate.trim()}$`, 'i') })).toBeVisible();
}

/** From the Vault tab. */
export async function openVehicle(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  await expect(page.getByRole('button', { name: 'Edit vehicle' })).toBeVisible();
}

/** From the Vault tab, and back to it. */
export async function deleteVehicle(page: Page, title: string) {
  await openVehicle(page, title);
  await page.getByRole('button', { name: 'Edit vehicle' }).click();
  await page.getByRole('button', { name: 'Delete vehicle' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Vault' })).toBeVisible();
}
