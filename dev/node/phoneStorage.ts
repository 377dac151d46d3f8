import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { CACHE_ROOT, type CacheFolder } from '@/dev/system/folders';

import type { Disk } from './disk';
import { createFileStore } from './fileStore';
import { createKeystore } from './keystore';
import { createSqlDriver } from './sqlDriver';

/** All that one phone keeps on disk. Jest uses it directly, the browser through the dev server. */
export function createPhoneStorage(disk: Disk) {
  for (const name of ['documents', 'cache']) mkdirSync(path.join(disk.folder, name), { recursive: true });
  const files = createFileStore(disk);

  /** Leaves a plaintext file under a random name, as the pickers, the manipulator and the printer do. */
  async function leaveInCache(folder: CacheFolder, extension: string, bytes: Uint8Array): Promise<string> {
    const uri = `${CACHE_ROOT}/${folder}/${randomUUID()}.${extension}`;
    await files.makeFolder(`${CACHE_ROOT}/${folder}`);
    await files.write(uri, bytes);
    return uri;
  }

  async function copyIntoFolder(fileUri: string, folderUri: string): Promise<string> {
    const { name, ext } = path.posix.parse(fileUri);
    let copyUri = `${folderUri}/${name}${ext}`;
    for (let number = 1; await files.info(copyUri); number++) copyUri = `${folderUri}/${name}%20(${number})${ext}`;
    await files.makeFolder(folderUri);
    await files.copy(fileUri, copyUri);
    return copyUri;
  }

  return { files, leaveInCache, copyIntoFolder, ...createKeystore(disk), ...createSqlDriver(disk) };
}

export type PhoneStorage = ReturnType<typeof createPhoneStorage>;
