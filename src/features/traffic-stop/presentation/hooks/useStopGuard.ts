import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';

import { useAuthenticate, useLock } from '@/src/features/lock/presentation/hooks/useLock';
import type { StringKey } from '@/src/infrastructure/localization/keys';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { createObservable } from '@/src/shared/observable';

const guarding = createObservable(false);

/** While true, the phone may be in someone else's hands: open nothing, and show nothing more of the vault. */
export const useStopIsOpen = (): boolean => useSyncExternalStore(guarding.subscribe, guarding.get);

/** While armed, every way back asks for the screen lock, and whatever else takes the screen away locks the app. */
export function useStopGuard(prompt: StringKey, armed = true) {
  const navigation = useAppNavigation();
  const authenticate = useAuthenticate();
  const lock = useLock();
  const focused = useIsFocused();
  const released = useRef(false);

  usePreventRemove(armed, async ({ data }) => {
    if (!(await authenticate(prompt)) || released.current) return;
    released.current = true;
    navigation.dispatch(data.action);
  });

  const onScreenLost = useEffectEvent(() => {
    if (armed && !released.current) lock.lockNow();
  });
  useEffect(() => (focused ? () => onScreenLost() : undefined), [focused]);

  useEffect(() => {
    guarding.set(armed);
    return () => guarding.set(false);
  }, [armed]);
}
