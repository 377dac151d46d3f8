import { spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT = path.resolve(__dirname, '..');

/** Without these, Expo's CLI asks its servers for versions and downloads DevTools. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** The dev server has no address for a lazy bundle whose entry lies outside `dev/`. Exports are still split. */
const ONE_DEV_BUNDLE = { EXPO_NO_METRO_LAZY: '1' };

export const spawnExpo = (args: string[], options: SpawnOptions) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT,
    ...options,
    env: { ...process.env, ...OFFLINE, ...ONE_DEV_BUNDLE },
  });
