import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../storage';
import { blameFullDisk } from './fullDisk';
import { PRIVATE_FOLDER } from './privateFolder';

export const files: FileStore = {
  privateRoot: Paths.join(Paths.document, PRIVATE_FOLDER),
  cacheRoot: Paths.cache.uri.replace(/\/$/, ''),

  read: async (uri) => new File(uri).bytes(),

  async write(uri, bytes) {
    try {
      // An empty array has no memory for the native side to point at.
      new File(uri).write(bytes.length > 0 ? bytes : '');
    } catch (error) {
      throw blameFullDisk(error, bytes.length);
    }
  },

  async info(uri) {
    const file = new File(uri);
    return file.exists ? { size: file.size, modifiedAt: file.lastModified ?? 0 } : null;
  },

  async list(folderUri) {
    const folder = new Directory(folderUri);
    if (!folder.exists) return [];
    return folder.list().map((entry) => ({ name: entry.name, isFolder: entry instanceof Directory }));
  },

  makeFolder: async (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),

  async remove(uri) {
    const file = new File(uri);
    const entry = file.exists ? file : new Directory(uri);
    if (entry.exists) entry.delete();
  },

  move: async (fromUri, toUri) => new File(fromUri).move(new File(toUri)),

  async copy(fromUri, toUri) {
    const source = new File(fromUri);
    try {
      await source.copy(new File(toUri));
    } catch (error) {
      throw blameFullDisk(error, source.size);
    }
  },
};
