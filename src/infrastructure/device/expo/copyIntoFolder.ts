import { Directory, File, Paths } from 'expo-file-system';

import { blameFullDisk } from './fullDisk';
import { hasCode } from './hasCode';

type Entry = File | Directory;

/** Some Android providers list opaque ids for names, so there a taken name shows only when the copy is refused. */
async function copyUnlessTaken(file: File, folder: Directory, earlier: Entry[]): Promise<boolean> {
  if (earlier.some(({ name }) => name === file.name)) return false;
  try {
    await file.copy(folder);
    return true;
  } catch (error) {
    if (hasCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw error;
  }
}

/**
 * Android can copy into a picked folder only under the source's own name, and does not say where the copy went.
 * So the source bears the free name during the copy, and the copy is looked up afterwards.
 */
export async function copyIntoFolder(fileUri: string, folderUri: string): Promise<string> {
  const file = new File(fileUri);
  const { base, name: stem, ext } = Paths.parse(fileUri);
  const folder = new Directory(folderUri);
  const earlier = folder.list();
  const earlierUris = new Set(earlier.map(({ uri }) => uri));
  const findAdded = (same: 'name' | 'size') =>
    folder.list().find((entry) => !earlierUris.has(entry.uri) && entry[same] === file[same]);

  try {
    for (let number = 2; !(await copyUnlessTaken(file, folder, earlier)); number++) {
      await file.move(new File(file.parentDirectory, `${stem}-${number}${ext}`));
    }
    const copy = findAdded('name') ?? findAdded('size');
    if (!copy) throw new Error('The folder does not list the copy');
    return copy.uri;
  } catch (error) {
    const cause = blameFullDisk(error, file.size);
    findAdded('name')?.delete();
    throw cause;
  } finally {
    if (file.name !== base) await file.move(new File(fileUri));
  }
}
