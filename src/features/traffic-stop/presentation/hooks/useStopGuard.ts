import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAuthenticate, useLock } from '@/src/features/lock/presentation/hooks/useLock';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

/** While armed, every way back asks for the screen lock, and whatever else takes the screen away locks the app. */
export function useStopGuard(armed: boolean) {
  const navigation = useAppNavigation();
  const authenticate = useAuthenticate();
  const lock = useLock();
  const focused = useIsFocused();
  const released = useRef(false);

  usePreventRemove(armed, async ({ data }) => {
    if (!(await authenticate('trafficStop.exitPrompt')) || released.current) return;
    released.current = true;
    navigation.dispatch(data.action);
  });

  const onScreenLost = useEffectEvent(() => {
    if (armed && !released.current) lock.lockNow();
  });
  useEffect(() => (focused ? () => onScreenLost() : undefined), [focused]);
}
