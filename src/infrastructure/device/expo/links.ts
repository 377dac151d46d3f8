import { openSettings, openURL, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemLinks } from '../system';

export const links: SystemLinks = {
  reachesSecuritySettings: Platform.OS === 'android',
  // iOS rejects every intent, and some Android makers drop this one.
  openSecuritySettings: () => sendIntent('android.settings.SECURITY_SETTINGS').catch(() => openSettings()),
  openAppSettings: openSettings,

  async openDialler(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/[^\dA-Za-z+*,]/g, '')}`);
  },
};
