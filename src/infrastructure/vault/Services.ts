import type { Device } from '@/src/infrastructure/device/Device';

import type { VaultContext } from './Vault';
import type { VaultSession } from './VaultSession';

/** For flows that can outlast a lock, such as taking a photo: they ask the session for the vault when they need it. */
export interface Services {
  device: Device;
  session: VaultSession;
}

export const vaultContext = async ({ device, session }: Services): Promise<VaultContext> => ({
  device,
  vault: await session.vault(),
});
