import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

const DURATION_MS = 180;

interface EasedFlagOptions {
  /** Where it stands on mounting, if it should move at once. */
  from?: boolean;
  onOff?(): void;
}

/** Follows a flag between 0 and 1. With reduced motion it jumps. */
export function useEasedFlag(on: boolean, { from = on, onOff }: EasedFlagOptions = {}): Animated.Value {
  const [value] = useState(() => new Animated.Value(Number(from)));
  const restingAt = useRef<boolean | null>(from);
  const arrive = useEffectEvent(() => {
    restingAt.current = on;
    if (!on) onOff?.();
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
        useNativeDriver: false,
      }).start(() => current && arrive());
    });
    return () => {
      current = false;
    };
  }, [on, value]);

  return value;
}
