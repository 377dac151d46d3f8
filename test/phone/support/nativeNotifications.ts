import { isAndroid, nativeModule } from './nativeSide';

nativeModule('ExpoNotificationChannelGroupManager', {});
nativeModule('ExpoTopicSubscriptionModule', {});

export const channels = nativeModule('ExpoNotificationChannelManager', { setNotificationChannelAsync: jest.fn() });

export const permissions = nativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
});

export const scheduler = nativeModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'lead-1', content: {} }],
});

export const presenter = nativeModule('ExpoNotificationPresenter', { dismissAllNotificationsAsync: jest.fn() });

export const handler = nativeModule('ExpoNotificationsHandlerModule', { handleNotificationAsync: jest.fn() });

export const push = nativeModule('ExpoPushTokenManager', { getDevicePushTokenAsync: jest.fn() });

let lastTap = null;
const taps = nativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => (lastTap = null),
});

export function tap(target) {
  const content = isAndroid ? { dataString: JSON.stringify({ target }) } : { data: { target } };
  lastTap = { notification: { request: { content } } };
  taps.emit('onDidReceiveNotificationResponse', lastTap);
}
