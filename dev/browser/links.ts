import { ALL_GRANTED } from '@/dev/system/phoneState';
import type { SystemLinks } from '@/src/infrastructure/device/system';

import { profile } from './profile';
import { showSheet } from './sheets/sheets';
import { inAnotherApp } from './system';

/** As on a phone, the call returns once the other app is open, not when the driver comes back. */
async function openOtherApp(title: string, message: string, choices: Record<string, () => void> = {}) {
  void inAnotherApp(async () => {
    choices[await showSheet({ look: 'bottom', title, message, actions: [...Object.keys(choices), 'Close'] })]?.();
  });
}

export const links: SystemLinks = {
  reachesSecuritySettings: true,
  openSecuritySettings: () =>
    openOtherApp('Security settings', 'A phone opens its screen lock settings here.', {
      'Set a screen lock': () => profile.update({ hasScreenLock: true }),
    }),
  openAppSettings: () =>
    openOtherApp('App settings', 'A phone opens its settings for Glovekeep here.', {
      'Allow everything': () => profile.update({ permissions: ALL_GRANTED }),
    }),
  openDialler: (phoneNumber) => openOtherApp('Dialler', `A phone shows ${phoneNumber} here, ready to call.`),
};
