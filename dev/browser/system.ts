import type { PermissionName } from '@/dev/system/phoneState';
import { createPhoneSystem } from '@/dev/system/phoneSystem';

import { profile } from './profile';
import { showSheet } from './sheets/sheets';

const PERMISSION_REQUESTS: Record<PermissionName, string> = {
  camera: 'Allow Glovekeep to take pictures?',
  location: 'Allow Glovekeep to know where this phone is?',
  notifications: 'Allow Glovekeep to send you notifications?',
};

export const system = createPhoneSystem(profile, {
  realTime: () => Date.now(),
  askToAuthenticate: async (message) =>
    (await showSheet({ look: 'biometric', title: 'Face or PIN', message, actions: ['Approve', 'Refuse'] })) ===
    'Approve',
  askPermission: async (name) =>
    (await showSheet({ look: 'alert', title: PERMISSION_REQUESTS[name], actions: ['Allow', 'Deny'] })) === 'Allow',
});

/** On Android the camera, the pickers and the share sheet are other apps, so this one goes to the background. */
export async function inAnotherApp<Result>(visit: () => Promise<Result>): Promise<Result> {
  system.setPresence('background');
  try {
    return await visit();
  } finally {
    system.setPresence('active');
  }
}
