import { spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT = path.resolve(__dirname, '..');

/** Without these, Expo's CLI asks its servers for versions and downloads DevTools. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export const spawnExpo = (args: string[], options: SpawnOptions) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT,
    env: { ...process.env, ...OFFLINE },
    ...options,
  });
