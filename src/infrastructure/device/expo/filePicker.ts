import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '../media';
import { copyIntoFolder } from './copyIntoFolder';
import { hasCode } from './hasCode';

/** iOS always leaves its own copy in tmp, which no sweep reaches, so that copy is moved instead of copied again. */
async function moveIntoCache(uri: string): Promise<string> {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const cached = new File(folder, randomUUID() + Paths.extname(uri));
  await new File(uri).move(cached);
  return cached.uri;
}

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const copyToCacheDirectory = Platform.OS === 'android';
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
    const picked = assets?.[0];
    if (!picked) return null;
    return { name: picked.name, uri: copyToCacheDirectory ? picked.uri : await moveIntoCache(picked.uri) };
  },

  async pickFolder() {
    try {
      // iOS opens the folder's security scope here and keeps it open while the process lives.
      return (await Directory.pickDirectoryAsync()).uri.replace(/\/$/, '');
    } catch (error) {
      if (hasCode(error, 'ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED')) return null;
      throw error;
    }
  },

  copyIntoFolder,
};
