import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCipher } from '@/dev/node/cipher';
import { pathOf } from '@/dev/node/disk';
import { createPhoneStorage } from '@/dev/node/phoneStorage';
import {
  createPhoneStore,
  type GpsBehavior,
  NEW_PHONE,
  type PermissionName,
  type StoredNotification,
} from '@/dev/system/phoneState';
import { createPhoneSystem } from '@/dev/system/phoneSystem';
import type { Device } from '@/src/infrastructure/device/Device';
import type { PhoneLocale } from '@/src/infrastructure/device/system';

import { filesUnder } from './filesUnder';
import { createTestImageEditor } from './testImageEditor';
import { createTestOutputs } from './testOutputs';
import { createTestPickers } from './testPickers';

export { makeTestImage, readTestImage } from './testImage';

interface TestPhoneOptions {
  /** The clock stands still at this time until a control moves it. */
  now?: Date | string;
  locale?: Partial<PhoneLocale>;
  /** Where the phone keeps its files. `dispose` removes only a folder that it made itself. */
  folder?: string;
}

const AMERICAN: PhoneLocale = { languages: ['en'], region: 'US', currency: 'USD', uses24HourClock: false };
const withDate = (notification: StoredNotification) => ({ ...notification, at: new Date(notification.at) });
const NoView = () => null;

/** A whole phone without React: real SQLCipher, files and AES. Its driver approves and allows unless told otherwise. */
export function createTestPhone(options: TestPhoneOptions = {}) {
  const folder = path.resolve(options.folder ?? mkdtempSync(path.join(tmpdir(), 'glovekeep-')));
  const startTime = new Date(options.now ?? '2026-03-10T12:00').getTime();
  const authenticationAnswers: ('approved' | 'refused' | Promise<'approved' | 'refused'>)[] = [];
  const authenticationPrompts: string[] = [];
  const permissionPrompts: PermissionName[] = [];
  const refusedPermissions = new Set<PermissionName>();

  const store = createPhoneStore(NEW_PHONE);
  const system = createPhoneSystem(store, {
    realTime: () => startTime,
    async askToAuthenticate(message) {
      authenticationPrompts.push(message);
      return (await authenticationAnswers.shift()) !== 'refused';
    },
    async askPermission(name) {
      permissionPrompts.push(name);
      return !refusedPermissions.has(name);
    },
  });
  const storage = createPhoneStorage({ folder, isFull: () => store.get().storageFull, now: system.services.clock.now });
  const pickers = createTestPickers(storage, system.permissions);
  const editor = createTestImageEditor(storage);
  const outputs = createTestOutputs(storage, store);

  const device: Device = {
    ...system.services,
    ...outputs.services,
    sql: storage.sql,
    files: { ...storage.files },
    keystore: storage.keystore,
    cipher: createCipher(),
    locale: () => ({ ...AMERICAN, ...options.locale }),
    imageSource: pickers.imageSource,
    filePicker: pickers.filePicker,
    imageEditor: editor.imageEditor,
    views: { datePickerIsDialog: false, DatePicker: NoView, PdfView: NoView, BarcodeScanner: NoView },
  };

  const controls = {
    ...pickers.controls,
    ...editor.controls,
    ...outputs.controls,
    setClock: system.setClock,
    /** In seconds. */
    moveClock: system.moveClock,
    setPresence: system.setPresence,
    background(seconds: number) {
      system.setPresence('background');
      system.moveClock(seconds);
      system.setPresence('active');
    },
    /** Answers for the next prompts. A promise keeps its prompt open until it resolves. */
    queueAuthentication: (...answers: typeof authenticationAnswers) => void authenticationAnswers.push(...answers),
    authenticationPrompts: () => [...authenticationPrompts],
    setScreenLock: (hasScreenLock: boolean) => store.update({ hasScreenLock }),
    /** As in the system's settings: nobody is asked. */
    setPermission: system.permissions.set,
    refuseWhenAsked: (name: PermissionName) => void refusedPermissions.add(name),
    permissionPrompts: () => [...permissionPrompts],
    setStorageFull: (storageFull: boolean) => store.update({ storageFull }),
    setPrintingFails: (printingFails: boolean) => store.update({ printingFails }),
    setGps: (gps: GpsBehavior) => store.update({ gps }),
    loseKeys: storage.loseKeys,
    /** Those still to come, soonest first. */
    notifications: () => system.scheduledNotifications().map(withDate),
    deliveredNotifications: () => store.get().delivered.map(withDate),
    clearNotifications: () => store.update({ scheduled: [] }),
    tapNotification: system.tapNotification,
  };

  return {
    device,
    folder,
    controls,
    pathOf: (uri: string) => pathOf({ folder }, uri),
    files: () => filesUnder(folder),
    /** Kills the app: open transactions are lost and listeners dropped. The same device then serves the next launch. */
    relaunch(): Device {
      storage.closeConnections();
      system.forgetApp();
      return device;
    },
    dispose() {
      storage.closeConnections();
      if (!options.folder) rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
