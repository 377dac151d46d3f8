import { PRIVATE_ROOT } from '@/dev/system/folders';
import type { Device } from '@/src/infrastructure/device/Device';

import { wakeLocks } from './display';
import { callHost } from './host';
import { newProfile, profile } from './profile';
import { system } from './system';

const nextFrames = () => new Promise((resolve) => setTimeout(resolve, 50));

/** The levers that the control panel and the browser tests share. */
export const controls = {
  state: profile.get,
  update: profile.update,
  setPermission: system.permissions.set,
  setPresence: system.setPresence,
  setClock: system.setClock,
  moveClock: system.moveClock,
  notifications: system.scheduledNotifications,
  tapNotification: system.tapNotification,
  isKeptAwake: () => wakeLocks.get() > 0,
  loseKeys: () => callHost('loseKeys'),
  isFresh: async () => (await callHost('list', PRIVATE_ROOT)).length === 0,

  async background(seconds: number) {
    system.setPresence('background');
    await nextFrames();
    system.moveClock(seconds);
    system.setPresence('active');
  },

  /** Erases this phone and starts a new one. */
  async reset({ sample }: { sample: boolean }) {
    await callHost('erase');
    profile.update({ ...newProfile(), screen: profile.get().screen });
    location.assign(sample ? '/?sample' : '/');
  },
};

declare global {
  interface Window {
    devPhone: typeof controls;
    /** For timing a service without the app. */
    devDevice: Device;
  }
}
