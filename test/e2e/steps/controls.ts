import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

/** A string `name` matches the whole accessible name, or the title of a row named "title, subtitle". */
export function getButton(scope: Scope, name: string | RegExp) {
  const pattern = typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^$()|[\]\\]/g, '\\$&')}(, |$)`) : name;
  return scope.getByRole('button', { name: pattern });
}

export const getField = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });

export async function pressButtons(scope: Scope, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(scope, name).click();
}

/** Fills text fields. The keys of `valuesByLabel` are their accessible names. */
export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}
