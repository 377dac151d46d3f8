import type { Device } from '@/src/infrastructure/device/Device';

// Every folder in which plaintext can lie. The first three are named by the Expo modules that fill them.
const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];
const PRINTER_FOLDER = 'Print';
const SCRATCH = 'Scratch';
const OUTBOX = 'Outbox';

const STAGING = 'Staging';

/** The app that a file was shared with can read it long after the share sheet closed. */
const OUTBOX_LIFETIME_MS = 24 * 60 * 60 * 1000;

export const fileNameOf = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

const cacheFolder = ({ files }: Device, name: string) => `${files.cacheRoot}/${name}`;

async function contentsOf(device: Device, folder: string): Promise<string[]> {
  return (await device.files.list(folder)).map((entry) => `${folder}/${encodeURIComponent(entry.name)}`);
}

async function makeFolderIn(device: Device, name: string): Promise<string> {
  const folder = `${cacheFolder(device, name)}/${device.clock.now().getTime()}-${device.cipher.randomId()}`;
  await device.files.makeFolder(folder);
  return folder;
}

async function removeAll(device: Device, uris: string[]): Promise<void> {
  await Promise.all(uris.map((uri) => device.files.remove(uri)));
}

/** A new folder for a decrypted or half-made file. Remove it when done; locking and launching do so too. */
export const makeScratchFolder = (device: Device) => makeFolderIn(device, SCRATCH);

/** A new folder for an encrypted file that must outlast a lock. Launching removes it. */
export const makeStagingFolder = (device: Device) => makeFolderIn(device, STAGING);

/** Hands a copy of the file, under the same name, to the share sheet. The copy is removed once a day old. */
export async function shareCopy(
  device: Device,
  uri: string,
  options: { mimeType: string; title: string },
): Promise<void> {
  const folder = await makeFolderIn(device, OUTBOX);
  const copy = `${folder}/${fileNameOf(uri)}`;
  try {
    await device.files.copy(uri, copy);
    await device.shareSheet.share(copy, options);
  } catch (error) {
    await device.files.remove(folder);
    throw error;
  }
}

export async function removeDecryptedCopies(device: Device): Promise<void> {
  await removeAll(device, [cacheFolder(device, SCRATCH), cacheFolder(device, PRINTER_FOLDER)]);
  const now = device.clock.now().getTime();
  const madeAt = (uri: string) => parseInt(fileNameOf(uri), 10);
  const shared = await contentsOf(device, cacheFolder(device, OUTBOX));
  await removeAll(
    device,
    shared.filter((uri) => Math.abs(now - madeAt(uri)) >= OUTBOX_LIFETIME_MS),
  );
}

/** Removes what a killed run left behind, except the picked files in `keep`. */
export async function removeLeftovers(device: Device, keep: string[] = []): Promise<void> {
  const picked = await Promise.all(PICKER_FOLDERS.map((name) => contentsOf(device, cacheFolder(device, name))));
  // Compared by name, since a picker can spell the cache's path differently.
  const isKept = (uri: string) => keep.some((kept) => fileNameOf(kept) === fileNameOf(uri));
  await Promise.all([
    removeAll(
      device,
      picked.flat().filter((uri) => !isKept(uri)),
    ),
    removeDecryptedCopies(device),
    device.files.remove(cacheFolder(device, STAGING)),
    device.imageEditor.clearCaches(),
  ]);
}

export async function removeEveryCache(device: Device): Promise<void> {
  await removeLeftovers(device);
  await device.files.remove(cacheFolder(device, OUTBOX));
}
