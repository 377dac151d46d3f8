import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Display } from '../system';

const FULL_BLUR = 1;

let tagCount = 0;
const freshTag = () => `glovekeep-${++tagCount}`;

let isBlurArmed = false;

export const display: Display = {
  pinning: Platform.OS === 'ios' ? 'guidedAccess' : 'appPinning',
  hasNativeAnimations: true,

  keepAwake() {
    const tag = freshTag();
    // Both calls reject only when Android has no activity, and then there is no screen to hold.
    const activated = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },

  async hideFromSwitcher() {
    if (Platform.OS === 'android') {
      // A recreated activity has lost its secure flag, and the module skips a tag it has seen.
      await preventScreenCaptureAsync(freshTag());
    } else if (!isBlurArmed) {
      // Each call adds native observers that last as long as the process.
      await enableAppSwitcherProtectionAsync(FULL_BLUR);
      isBlurArmed = true;
    }
  },
};
