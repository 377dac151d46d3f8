import { cpSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';
import type { BrowserPhone } from '@/test/support/e2e';
import { createTestPhone } from '@/test/support/testPhone';
import { vaultState } from '@/test/support/vaultState';

export const FIXTURE = {
  path: 'test/fixtures/backup-v1.glovekeep',
  passphrase: 'sample garage v1',
  madeOn: '2027-01-07T12:00',
};

/** Every row and image of a phone, read from a copy of its disk. */
export async function stateOf(phone: BrowserPhone) {
  const copy = createTestPhone();
  try {
    cpSync(phone.folder, copy.folder, { recursive: true });
    return await vaultState((await createVaultSession(copy.device).open()).vault);
  } finally {
    copy.dispose();
  }
}

/** Presses a button, and holds the backup or restore at its first image until the returned function is called. */
export async function holdMidway(page: Page, press: () => Promise<void>) {
  let onHeld;
  const held = new Promise((resolve) => (onHeld = resolve));
  await page.route('**', (route) => {
    const body = route.request().postDataBuffer();
    const isImage = ['INSERT INTO backup_files', 'SELECT content FROM'].some((text) => body?.includes(text));
    if (!isImage || !onHeld) return route.continue();
    onHeld(() => route.continue());
    onHeld = null;
  });
  await press();
  return held;
}
