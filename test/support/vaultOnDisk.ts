import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import type { BrowserPhone } from './browserPhone';
import { createTestPhone } from './testPhone';

/** Kills the app and runs one transaction on its vault from outside. The app then waits at its lock screen. */
export async function onVaultOnDisk(phone: BrowserPhone, work) {
  await phone.kill();
  const { device, dispose } = createTestPhone({ folder: phone.folder });
  try {
    const { vault } = await createVaultSession(device).open();
    return await vault.write(work);
  } finally {
    dispose();
  }
}
