import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../media';

export const shareSheet: ShareSheet = {
  share: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
