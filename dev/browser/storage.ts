import { CACHE_ROOT, type CacheFolder, PRIVATE_ROOT } from '@/dev/system/folders';
import type { FileStore, Keystore, SqlDriver } from '@/src/infrastructure/device/storage';

import { callHost } from './host';

export const sql: SqlDriver = {
  async open(folderUri, fileName) {
    const handle = await callHost('open', folderUri, fileName);
    return {
      exec: (statements) => callHost('exec', handle, statements),
      query: (statement, params = []) => callHost('query', handle, statement, params),
      isInTransaction: () => callHost('isInTransaction', handle),
      close: () => callHost('close', handle),
    };
  },
};

export const files: FileStore = {
  privateRoot: PRIVATE_ROOT,
  cacheRoot: CACHE_ROOT,
  read: (uri) => callHost('read', uri),
  write: (uri, bytes) => callHost('write', uri, bytes),
  info: (uri) => callHost('info', uri),
  list: (uri) => callHost('list', uri),
  makeFolder: (uri) => callHost('makeFolder', uri),
  remove: (uri) => callHost('remove', uri),
  move: (fromUri, toUri) => callHost('move', fromUri, toUri),
  copy: (fromUri, toUri) => callHost('copy', fromUri, toUri),
};

export const keystore: Keystore = {
  get: (alias) => callHost('getKey', alias),
  set: (alias, value) => callHost('setKey', alias, value),
  remove: (alias) => callHost('removeKey', alias),
};

export const readBlob = async (uri: string, type = 'application/octet-stream'): Promise<Blob> =>
  new Blob([(await files.read(uri)) as Uint8Array<ArrayBuffer>], { type });

export const leaveInCache = async (folder: CacheFolder, extension: string, blob: Blob): Promise<string> =>
  callHost('leaveInCache', folder, extension, new Uint8Array(await blob.arrayBuffer()));

export const fileNameOf = (uri: string): string => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
