import fs from 'node:fs';

import { CACHE_ROOT, PRIVATE_ROOT } from '@/dev/system/folders';
import type { FileStore } from '@/src/infrastructure/device/storage';

import { type Disk, pathOf, requireRoom } from './disk';

export function createFileStore(disk: Disk): FileStore {
  const at = (uri: string) => pathOf(disk, uri);
  const vacant = (uri: string) => {
    if (fs.existsSync(at(uri))) throw new Error('Destination already exists');
    return at(uri);
  };
  const stamp = (uri: string) => fs.utimesSync(at(uri), disk.now(), disk.now());

  return {
    privateRoot: PRIVATE_ROOT,
    cacheRoot: CACHE_ROOT,
    read: async (uri) => new Uint8Array(fs.readFileSync(at(uri))),
    async write(uri, bytes) {
      requireRoom(disk);
      fs.writeFileSync(at(uri), bytes);
      stamp(uri);
    },
    async info(uri) {
      const stats = fs.statSync(at(uri), { throwIfNoEntry: false });
      return stats?.isFile() ? { size: stats.size, modifiedAt: Math.round(stats.mtimeMs) } : null;
    },
    async list(uri) {
      if (!fs.existsSync(at(uri))) return [];
      const entries = fs.readdirSync(at(uri), { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isFolder: entry.isDirectory() }));
    },
    makeFolder: async (uri) => void fs.mkdirSync(at(uri), { recursive: true }),
    remove: async (uri) => fs.rmSync(at(uri), { recursive: true, force: true }),
    move: async (fromUri, toUri) => fs.renameSync(at(fromUri), vacant(toUri)),
    async copy(fromUri, toUri) {
      requireRoom(disk);
      fs.copyFileSync(at(fromUri), vacant(toUri));
      stamp(toUri);
    },
  };
}
