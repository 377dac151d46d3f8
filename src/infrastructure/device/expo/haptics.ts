import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../system';

const PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync,
};

export const haptics: Haptics = {
  play: (feedback) => void PLAYERS[feedback]().catch(() => {}),
};
