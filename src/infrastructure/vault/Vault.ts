import type { Database } from '@/src/infrastructure/database/Database';
import type { Device } from '@/src/infrastructure/device/Device';

import type { SealedFiles } from './SealedFiles';

/** After each commit, `write` removes the files of every `images` row that was deleted, directly or by cascade. */
export interface Vault extends Database {
  id: string;
  files: SealedFiles;
}

/** What a flow works with. */
export interface VaultContext {
  device: Device;
  vault: Vault;
}

export type VaultTrouble =
  'noCipher' | 'keyMissing' | 'keyUnreadable' | 'wrongKey' | 'recordsMissing' | 'tooNew' | 'storageFull' | 'unreadable';

export class VaultTroubleError extends Error {
  constructor(readonly trouble: VaultTrouble) {
    super(`The vault stays closed: ${trouble}`);
  }
}
