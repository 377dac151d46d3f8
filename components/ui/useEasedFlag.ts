import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';

const DURATION_MS = 180;

interface EasedFlagOptions {
  /** Starts from 0 on mounting. */
  appear?: boolean;
  onRest?(): void;
}

/** Follows a flag between 0 and 1. With reduced motion it jumps. */
export function useEasedFlag(on: boolean, { appear, onRest }: EasedFlagOptions = {}): Animated.Value {
  const { hasNativeAnimations } = useDevice().display;
  const [value] = useState(() => new Animated.Value(appear ? 0 : Number(on)));
  const restingAt = useRef(appear ? null : on);
  const rest = useEffectEvent(() => {
    restingAt.current = on;
    onRest?.();
  });

  useEffect(() => {
    if (restingAt.current === on) return;
    restingAt.current = null;
    let current = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!current) return;
      Animated.timing(value, {
        toValue: Number(on),
        duration: reduced ? 0 : DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: hasNativeAnimations,
      }).start(() => current && rest());
    });
    return () => {
      current = false;
    };
  }, [on, value, hasNativeAnimations]);

  return value;
}
