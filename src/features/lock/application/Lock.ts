import type { Device } from '@/src/infrastructure/device/Device';
import type { AuthenticationResult, Authenticator, Unsubscribe } from '@/src/infrastructure/device/system';
import { createObservable, type Observable } from '@/src/shared/observable';
import { ignore } from '@/src/shared/queue';

import { awayTooLong } from '../domain/awayTooLong';

export type LockState = 'locked' | 'refused' | 'noScreenLock' | 'unlocked';

type Prompt = Parameters<Authenticator['authenticate']>[0];

export interface Lock {
  state: Observable<LockState>;
  /** Shows the phone's prompt, or joins the one that is up. Approval also unlocks. */
  authenticate(prompt: Prompt): Promise<boolean>;
  lockNow(): void;
  /** Locks on returning from a long absence, or to a phone whose screen lock is gone. */
  watch(): Unsubscribe;
}

export function createLock(device: Device): Lock {
  const state = createObservable<LockState>('locked');
  let asking: Promise<boolean> | undefined;
  let leftAt: Date | undefined;

  async function ask(prompt: Prompt): Promise<AuthenticationResult> {
    return (await device.authenticator.hasScreenLock()) ? device.authenticator.authenticate(prompt) : 'noScreenLock';
  }

  function apply(result: AuthenticationResult): boolean {
    asking = undefined;
    if (result === 'approved') {
      // Android's PIN screen puts the app in the background; time spent on it is no absence.
      if (leftAt) leftAt = device.clock.now();
      state.set('unlocked');
    } else if (result === 'noScreenLock' || state.get() !== 'unlocked') {
      state.set(result);
    }
    return result === 'approved';
  }

  function lockNow() {
    if (state.get() === 'unlocked') state.set('locked');
  }

  async function recheckScreenLock() {
    if (!(await device.authenticator.hasScreenLock())) state.set('noScreenLock');
    else if (state.get() === 'noScreenLock') state.set('locked');
  }

  return {
    state,
    authenticate: (prompt) => (asking ??= ask(prompt).then(apply, () => apply('refused'))),
    lockNow,
    watch: () =>
      device.lifecycle.onChange((presence) => {
        if (presence === 'background') {
          leftAt ??= device.clock.now();
          return;
        }
        if (leftAt && awayTooLong(leftAt, device.clock.now())) lockNow();
        leftAt = undefined;
        if (presence === 'active') recheckScreenLock().catch(ignore);
      }),
  };
}
