import type { Notifier, Permission } from '@/src/infrastructure/device/system';
import { cached } from '@/src/shared/cached';
import { createObservable } from '@/src/shared/observable';

export type NotificationStatus = 'allowed' | 'notAsked' | 'denied';

/** The permission as every screen sees it. The status is undefined until the system has answered. */
export const notificationAccess = cached((notifier: Notifier) => {
  const status = createObservable<NotificationStatus | undefined>(undefined);
  let asking: Promise<void> | undefined;
  let answered = false;

  // Android would ask a second time. Once is enough: after a refusal the way is through the system's settings.
  const note = ({ granted, canAskAgain }: Permission) =>
    status.set(granted ? 'allowed' : canAskAgain && !answered ? 'notAsked' : 'denied');

  const check = () => notifier.permission().then(note);

  async function prompt(channelName: string) {
    await check();
    if (status.get() !== 'notAsked') return;
    await notifier.prepare(channelName);
    const permission = await notifier.requestPermission();
    answered = true;
    note(permission);
  }

  const ask = (channelName: string) => (asking ??= prompt(channelName).finally(() => (asking = undefined)));

  return { status, check, ask };
});
