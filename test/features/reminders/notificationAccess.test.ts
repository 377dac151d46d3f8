import { notificationAccess } from '@/src/features/reminders/application/notificationAccess';
import { freshPhone } from '@/test/support/testVault';

test('the channel is made first, and overlapping requests share one prompt', async () => {
  const { notifier } = freshPhone().device;
  const [prepare, request] = ['prepare', 'requestPermission'].map((method) => jest.spyOn(notifier, method));
  const { status, check, ask } = notificationAccess(notifier);
  await check();
  expect(status.get()).toBe('notAsked');

  await Promise.all([ask('Reminders'), ask('Reminders')]);
  expect(status.get()).toBe('allowed');
  expect(request).toHaveBeenCalledTimes(1);
  expect(prepare.mock.invocationCallOrder[0]).toBeLessThan(request.mock.invocationCallOrder[0]);
});

test('a refusal stands, although Android would ask again, until the settings allow it', async () => {
  const { device, controls } = freshPhone();
  const request = jest.spyOn(device.notifier, 'requestPermission');
  request.mockResolvedValue({ granted: false, canAskAgain: true });
  const { status, check, ask } = notificationAccess(device.notifier);
  await ask('Reminders');
  await ask('Reminders');
  expect([status.get(), request.mock.calls.length]).toEqual(['denied', 1]);

  controls.setPermission('notifications', 'granted');
  await check();
  expect(status.get()).toBe('allowed');
});
