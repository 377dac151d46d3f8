import type { ShareSheet } from '@/src/infrastructure/device/media';

import { download } from './browserFiles';
import { showSheet } from './sheets/sheets';
import { fileNameOf, readBlob } from './storage';
import { inAnotherApp } from './system';

const showUnsentMail = (subject: string, attachment: string) =>
  showSheet({
    look: 'bottom',
    title: 'New message',
    message: 'The dev phone sends nothing.',
    content: (
      <dl>
        <dt>To</dt>
        <dd />
        <dt>Subject</dt>
        <dd>{subject}</dd>
        <dt>Attachment</dt>
        <dd>{attachment}</dd>
      </dl>
    ),
    actions: ['Close'],
  });

export const shareSheet: ShareSheet = {
  async share(uri, { mimeType, title }) {
    const file = await readBlob(uri, mimeType);
    const message = `${fileNameOf(uri)} (${Math.ceil(file.size / 1000)}\u00a0kB)`;
    await inAnotherApp(async () => {
      const target = await showSheet({ look: 'bottom', title, message, actions: ['Mail', 'Save file', 'Cancel'] });
      if (target === 'Mail') await showUnsentMail(title, message);
      if (target === 'Save file') await download(file, fileNameOf(uri));
    });
  },
};
