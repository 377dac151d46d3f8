import { Platform } from 'react-native';

import { createExpoDevice } from '@/src/infrastructure/device/expo/createExpoDevice';

const core = jest.requireMock('expo-modules-core');
// The preset poses as Expo Go, which the app's own build is not.
const standIns = new Map([['ExpoGo', null]]);

/** The names of the native modules that JavaScript has asked for. */
export const requested = new Set();

for (const method of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const fromPreset = core[method];
  core[method] = (name) => {
    requested.add(name);
    return standIns.has(name) ? standIns.get(name) : fromPreset(name);
  };
}

/** Stands in for one Kotlin or Swift module. The Expo package's own JavaScript runs on top of it. */
export function nativeModule(name, members) {
  const standIn = Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members);
  standIns.set(name, standIn);
  return standIn;
}

export const nativeError = (code, message = code) => new core.CodedError(code, message);

export const isAndroid = Platform.OS === 'android';

/** Declares a test under one platform's preset only. */
export const testOn = (platform) => (Platform.OS === platform ? test : () => {});

export const device = createExpoDevice();
