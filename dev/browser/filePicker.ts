import { publicFolder } from '@/dev/system/folders';
import type { FilePicker } from '@/src/infrastructure/device/media';

import { chooseFiles, download, extensionOf } from './browserFiles';
import { callHost } from './host';
import { showSheet } from './sheets/sheets';
import { fileNameOf, leaveInCache, readBlob } from './storage';
import { inAnotherApp } from './system';

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const [file] = await inAnotherApp(() => chooseFiles(mimeTypes.includes('*/*') ? '' : mimeTypes.join(',')));
    return file ? { name: file.name, uri: await leaveInCache('DocumentPicker', extensionOf(file), file) } : null;
  },
  async pickFolder() {
    const folder = await inAnotherApp(() =>
      showSheet({
        look: 'bottom',
        title: 'Choose a folder',
        message: 'A file put in Downloads is also downloaded by this browser.',
        actions: ['Downloads', 'Memory card', 'Cancel'],
      }),
    );
    return folder === 'Cancel' ? null : publicFolder(encodeURIComponent(folder));
  },
  async copyIntoFolder(fileUri, folderUri) {
    const copyUri = await callHost('copyIntoFolder', fileUri, folderUri);
    if (folderUri === publicFolder('Downloads')) await download(await readBlob(copyUri), fileNameOf(copyUri));
    return copyUri;
  },
};
