import { expect, type Page } from '@playwright/test';

import { fillFields, getButton } from './controls';

/** Saves a form and waits until it has closed. */
export async function saveForm(page: Page) {
  const save = getButton(page, 'Save');
  await save.click();
  await expect(save).toBeHidden();
}

/** From the Vault tab, and back to it. `fields` go by label. */
export async function addVehicle(page: Page, fields: Record<string, string> = { Plate: 'KT-482' }) {
  await getButton(page, /^Add (your first )?vehicle$/).click();
  await fillFields(page, fields);
  await saveForm(page);
  await expect(getButton(page, new RegExp(`${fields.Plate.trim()}$`, 'i'))).toBeVisible();
}

/** From the Vault tab. */
export async function openVehicle(page: Page, title: string) {
  await getButton(page, new RegExp(`^${title}`)).click();
  await expect(getButton(page, 'Edit vehicle')).toBeVisible();
}

/** From the Vault tab, and back to it. */
export async function deleteVehicle(page: Page, title: string) {
  await openVehicle(page, title);
  await getButton(page, 'Edit vehicle').click();
  await getButton(page, 'Delete vehicle').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Vault' })).toBeVisible();
}
