import type { Device } from '@/src/infrastructure/device/Device';

// A vault is the folder `vault-<id>`. The empty file `current-<id>` selects one, so a rename switches in one step.
const FOLDER = 'vault-';
const POINTER = 'current-';

export const vaultFolder = ({ files }: Device, id: string) => `${files.privateRoot}/${FOLDER}${id}`;

export const keyAlias = (id: string) => `vault-key-${id}`;

const pointerUri = ({ files }: Device, id: string) => `${files.privateRoot}/${POINTER}${id}`;

async function survey({ files }: Device) {
  const names = (await files.list(files.privateRoot)).map((entry) => entry.name);
  const idsAfter = (prefix: string) =>
    names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
  return { pointers: idsAfter(POINTER), folders: idsAfter(FOLDER) };
}

export async function selectVault(device: Device, id: string): Promise<void> {
  const [previous] = (await survey(device)).pointers;
  if (previous) return device.files.move(pointerUri(device, previous), pointerUri(device, id));
  await device.files.makeFolder(device.files.privateRoot);
  await device.files.write(pointerUri(device, id), new Uint8Array());
}

/** On a first run this selects an id that has no folder yet. A folder that lost its pointer is taken up again. */
export async function selectedVaultId(device: Device): Promise<string> {
  const { pointers, folders } = await survey(device);
  if (pointers[0]) return pointers[0];
  if (folders.length > 1) throw new Error('Several vaults exist and none is selected');
  const id = folders[0] ?? device.cipher.randomId();
  await selectVault(device, id);
  return id;
}

/** Removes what a restore, a fresh start or an interrupted one of either left behind. */
export async function removeUnselectedVaults(device: Device): Promise<void> {
  const { pointers, folders } = await survey(device);
  if (pointers.length === 0) return;
  for (const id of folders.filter((folder) => !pointers.includes(folder))) {
    // The key goes first: the folder's name is the only record of its alias.
    await device.keystore.remove(keyAlias(id));
    await device.files.remove(vaultFolder(device, id));
  }
}
