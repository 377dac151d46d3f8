import { Database } from '@signalapp/sqlcipher';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import './support/fileSystem';
import './support/nativeCrypto';
import './support/nativeNotifications';
import { nativeModule, requested } from './support/nativeSide';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// A first run transpiles every library that the app loads.
const WAIT_OPTIONS = { timeout: 240_000 };
jest.setTimeout(WAIT_OPTIONS.timeout);

const keys = new Map();
const keystore = nativeModule('ExpoSecureStore', {
  getValueWithKeyAsync: jest.fn(async (alias) => keys.get(alias) ?? null),
  setValueWithKeyAsync: async (value, alias) => keys.set(alias, value),
});
const splash = nativeModule('ExpoSplashScreen', { preventAutoHideAsync: jest.fn(), hide: jest.fn() });
const { authenticateAsync } = nativeModule('ExpoLocalAuthentication', {
  getEnrolledLevelAsync: async () => 1,
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
});

let hasCipher = true;
nativeModule('ExpoSQLite', {
  ensureDatabasePathExistsAsync() {},
  NativeDatabase: class {
    file = new Database(':memory:');
    initAsync() {}
    execAsync = (source) => this.file.exec(source);
    prepareAsync = (statement, source) => Object.assign(statement, { source });
    closeAsync = () => this.file.close();
  },
  NativeStatement: class {
    runAsync({ file }, values) {
      const isUnknown = !hasCipher && this.source.includes('cipher_');
      this.rows = isUnknown ? [] : file.prepare(this.source).all(Object.values(values)).map(Object.values);
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getColumnNamesAsync = () => [];
    getAllAsync = () => this.rows;
    finalizeAsync() {}
  },
});

let Root;
let requestedAtLaunch;
beforeAll(async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  await import('@/index');
  Root = register.mock.lastCall[1]();
  requestedAtLaunch = [...requested].join(' ');
});

async function launchAndUnlock() {
  render(<Root />);
  await screen.findByText(/still locked/, {}, WAIT_OPTIONS);
  authenticateAsync.mockResolvedValueOnce({ success: true });
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
}

test('the entry loads no module that only the open vault needs', () => {
  expect(requestedAtLaunch).toContain('ExpoSplashScreen');
  expect(requestedAtLaunch).not.toMatch(/SQLite|SecureStore|Notification|Camera|Picker|Location|Print|Sharing/);
});

test('launch ends on the lock screen, with the key unread', async () => {
  render(<Root />);
  await screen.findByText(/still locked/, {}, WAIT_OPTIONS);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(splash.hide).toHaveBeenCalled();
  expect(keystore.getValueWithKeyAsync).not.toHaveBeenCalled();
});

test('unlocking creates a vault and shows the tabs', async () => {
  hasCipher = true;
  await launchAndUnlock();
  expect(await screen.findByRole('tab', { name: 'Vault' }, WAIT_OPTIONS)).toBeOnTheScreen();
  expect([...keys.values()]).toContainEqual(expect.stringMatching(/^[0-9a-f]{64}$/));
});

test('a build without SQLCipher says that it stores nothing', async () => {
  hasCipher = false;
  await launchAndUnlock();
  expect(await screen.findByText(/stores nothing without encryption/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
