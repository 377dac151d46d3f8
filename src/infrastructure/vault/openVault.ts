import { createDatabase } from '@/src/infrastructure/database/Database';
import { applyKey } from '@/src/infrastructure/database/keying';
import { migrate } from '@/src/infrastructure/database/migrate';
import type { Device } from '@/src/infrastructure/device/Device';
import { ignore } from '@/src/shared/queue';

import { writeWithFileCleanup } from './fileCleanup';
import { createSealedFiles } from './SealedFiles';
import { VaultTroubleError, type Vault } from './Vault';
import { keyAlias, vaultFolder } from './vaultFolders';

const DATABASE_FILE = 'records.db';

export interface OpenOptions {
  /** Ids of the files written since launch. */
  writtenIds: Set<string>;
  migrations?: readonly string[];
}

const filesFolder = (device: Device, id: string) => `${vaultFolder(device, id)}/files`;

/** Makes a key only for a vault that holds nothing yet. */
async function obtainKey(device: Device, id: string): Promise<string> {
  const readKey = () =>
    device.keystore.get(keyAlias(id)).catch(() => {
      throw new VaultTroubleError('keyUnreadable');
    });
  const [stored, records] = await Promise.all([
    readKey(),
    device.files.info(`${vaultFolder(device, id)}/${DATABASE_FILE}`),
  ]);
  if (records?.size) {
    if (stored === null) throw new VaultTroubleError('keyMissing');
    return stored;
  }
  if ((await device.files.list(filesFolder(device, id))).length > 0) throw new VaultTroubleError('recordsMissing');

  await device.files.makeFolder(filesFolder(device, id));
  const fresh = await device.cipher.generateKey();
  await device.keystore.set(keyAlias(id), fresh);
  if ((await readKey()) !== fresh) throw new VaultTroubleError('keyUnreadable');
  return fresh;
}

/** Opens the vault with this id, creating it if it has never held anything. */
export async function openVault(device: Device, id: string, { writtenIds, migrations }: OpenOptions): Promise<Vault> {
  const hex = await obtainKey(device, id);
  const connection = await device.sql.open(vaultFolder(device, id), DATABASE_FILE);
  const database = createDatabase(connection);
  try {
    const keying = await applyKey(connection, { hex });
    if (keying !== 'keyed') throw new VaultTroubleError(keying);
    if ((await migrate(database, migrations)) === 'tooNew') throw new VaultTroubleError('tooNew');
    const files = createSealedFiles(
      device.files,
      filesFolder(device, id),
      await device.cipher.importKey(hex),
      writtenIds,
    );
    return { ...database, id, files, write: await writeWithFileCleanup(database, files) };
  } catch (error) {
    await database.close().catch(ignore);
    throw error;
  }
}
