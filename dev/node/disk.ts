import path from 'node:path';

/** One phone's storage: a folder that stands for `file:///`. */
export interface Disk {
  folder: string;
  isFull(): boolean;
  /** Files are dated by the phone's clock, so that moving it ages them. */
  now(): Date;
}

export function pathOf(disk: Pick<Disk, 'folder'>, uri: string): string {
  const file = path.join(disk.folder, decodeURIComponent(uri.slice('file://'.length)));
  if (!uri.startsWith('file:///') || !file.startsWith(disk.folder + path.sep)) {
    throw new Error('The URI is outside the phone');
  }
  return file;
}

export function requireRoom(disk: Disk): void {
  if (disk.isFull()) throw new Error('write failed: ENOSPC (No space left on device)');
}
