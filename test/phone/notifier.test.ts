import { channels, handler, permissions, presenter, push, scheduler, tap } from './support/nativeNotifications';
import { device, isAndroid } from './support/nativeSide';

const reminder = (at) => ({ id: 'lead-1', at, title: 'Insurance', body: 'Expires soon.', target: 'document-1' });

test('prepares a channel on Android, and asks for no push token', async () => {
  await device.notifier.prepare('Reminders');
  await new Promise((resolve) => setTimeout(resolve));
  expect(channels.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['reminders', { name: 'Reminders', importance: 5 }]] : [],
  );
  expect(push.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, true],
  ['never asked for', { status: 'denied', granted: false, canAskAgain: true }, false],
  ['refused for good', { status: 'denied', granted: false, canAskAgain: false }, false],
  ['switched off later', { status: 'denied', granted: true, canAskAgain: true }, false],
])('reads a permission that was %s', async (_, answer, granted) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(answer);
  permissions.requestPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await device.notifier.permission()).toEqual({ granted, canAskAgain: answer.canAskAgain });
  expect(await device.notifier.requestPermission()).toEqual({ granted, canAskAgain: answer.canAskAgain });
});

test('schedules for a date under the given id, not at once', async () => {
  const at = new Date(Date.now() + 60_000);
  await device.notifier.schedule(reminder(at));
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'lead-1',
    { title: 'Insurance', body: 'Expires soon.', sound: true, data: { target: 'document-1' } },
    { type: 'date', timestamp: at.getTime(), channelId: 'reminders' },
  );
});

test('rejects a past date', async () => {
  await expect(device.notifier.schedule(reminder(new Date(Date.now() - 1)))).rejects.toThrow('past');
  expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('lists, cancels and dismisses', async () => {
  expect(await device.notifier.scheduledIds()).toEqual(['lead-1']);
  await device.notifier.cancel('lead-1');
  await device.notifier.dismissDelivered();
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('lead-1');
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('shows a reminder that falls due while the app is open', async () => {
  await device.notifier.prepare('Reminders');
  const behavior = new Promise((resolve) =>
    handler.handleNotificationAsync.mockImplementationOnce((_, chosen) => resolve(chosen)),
  );
  handler.emit('onHandleNotification', { id: 'lead-1', notification: { request: { content: {} } } });
  expect(await behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('reports the tap that launched the app and later ones, each once', () => {
  const listener = jest.fn();
  tap('at-launch');
  const stop = device.notifier.onOpened(listener);
  tap('later');
  stop();
  device.notifier.onOpened(listener)();
  tap('after-stopping');
  expect(listener.mock.calls.flat()).toEqual(['at-launch', 'later']);
});
