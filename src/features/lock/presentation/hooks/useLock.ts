import { createContext, use, useSyncExternalStore } from 'react';

import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { Lock, LockState } from '../../application/Lock';

export const LockContext = createContext<Lock | null>(null);

export function useLock(): Lock {
  const lock = use(LockContext);
  if (!lock) throw new Error('The lock is not set up');
  return lock;
}

export function useLockState(): LockState {
  const { state } = useLock();
  return useSyncExternalStore(state.subscribe, state.get);
}

/** Asks for the phone's screen lock, giving the reason on the prompt. */
export function useAuthenticate(): (reason: StringKey) => Promise<boolean> {
  const lock = useLock();
  const { t } = useLocalizer();
  return (reason) => lock.authenticate({ message: t(reason), cancelLabel: t('common.cancel') });
}
