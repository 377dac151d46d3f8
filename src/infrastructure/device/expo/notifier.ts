import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '../system';
import { toPermission } from './permission';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that falls due while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async prepare(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
  },

  permission: () => getPermissionsAsync().then(toPermission),
  requestPermission: () => requestPermissionsAsync().then(toPermission),
  scheduledIds: async () => (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule({ id, at, title, body, target }) {
    // Android would accept it and never show it.
    if (at.getTime() <= Date.now()) throw new Error('The notification lies in the past');
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { target } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    });
  },

  cancel: cancelScheduledNotificationAsync,
  dismissDelivered: dismissAllNotificationsAsync,

  onOpened(listener) {
    const report = (response: NotificationResponse | null) => {
      const target = response?.notification.request.content.data?.target;
      if (typeof target !== 'string') return;
      // The module keeps the last tap, and would hand it to the next subscriber too.
      clearLastNotificationResponse();
      listener(target);
    };
    const subscription = addNotificationResponseReceivedListener(report);
    report(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
