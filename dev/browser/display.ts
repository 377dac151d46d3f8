import type { Display } from '@/src/infrastructure/device/system';
import { createObservable } from '@/src/shared/observable';

export const wakeLocks = createObservable(0);

export const display: Display = {
  hasNativeAnimations: false,
  pinning: 'appPinning',
  keepAwake() {
    wakeLocks.set(wakeLocks.get() + 1);
    return () => wakeLocks.set(wakeLocks.get() - 1);
  },
  hideFromSwitcher: async () => {},
};
