import { AppState, Linking } from 'react-native';

import { device, isAndroid, nativeError, nativeModule, testOn } from './support/nativeSide';

const settle = () => new Promise((resolve) => setTimeout(resolve));

describe('authenticator', () => {
  const [NO_LOCK, PIN_ONLY] = [0, 1];
  const native = nativeModule('ExpoLocalAuthentication', {
    getEnrolledLevelAsync: jest.fn(),
    authenticateAsync: jest.fn(),
  });
  const authenticate = () => device.authenticator.authenticate({ message: 'Unlock', cancelLabel: 'Not now' });

  test.each([
    [{ success: true }, PIN_ONLY, 'approved'],
    [{ success: false, error: 'user_cancel' }, PIN_ONLY, 'refused'],
    [{ success: false, error: 'lockout' }, PIN_ONLY, 'refused'],
    [{ success: false, error: isAndroid ? 'not_enrolled' : 'passcode_not_set' }, NO_LOCK, 'noScreenLock'],
  ])('%j at level %d is %s', async (answer, level, result) => {
    native.getEnrolledLevelAsync.mockResolvedValue(level);
    native.authenticateAsync.mockResolvedValueOnce(answer);
    expect(await device.authenticator.hasScreenLock()).toBe(level === PIN_ONLY);
    expect(await authenticate()).toBe(result);
    expect(native.authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock', cancelLabel: 'Not now' });
  });

  test('shows one prompt at a time, also after one that failed', async () => {
    native.authenticateAsync
      .mockRejectedValueOnce(nativeError('ERR_MISSING_ACTIVITY'))
      .mockResolvedValueOnce({ success: true });
    await expect(authenticate()).rejects.toThrow();
    expect(await Promise.all([authenticate(), authenticate()])).toEqual(['approved', 'refused']);
  });
});

test('an unknown app state counts as inactive', () => {
  const listener = jest.fn();
  const stop = device.lifecycle.onChange(listener);
  ['background', 'unknown', 'active'].forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
  expect(listener.mock.calls.flat()).toEqual(['background', 'inactive', 'active']);
  stop();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});

test("a language chosen for the app alone keeps the phone's region", () => {
  nativeModule('ExpoLocalization', {
    getLocales: () => [
      { languageCode: 'tr', regionCode: null, currencyCode: null },
      { languageCode: 'de', regionCode: 'DE', currencyCode: 'EUR' },
      { languageCode: null },
    ],
    getCalendars: () => [{ uses24hourClock: true }],
  });
  expect(device.locale()).toEqual({ languages: ['tr', 'de'], region: 'DE', currency: 'EUR', uses24HourClock: true });
});

describe('locator', () => {
  const native = nativeModule('ExpoLocation', {
    requestForegroundPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: false }),
    hasServicesEnabledAsync: jest.fn(async () => true),
    watchPositionImplAsync: jest.fn(),
    removeWatchAsync: jest.fn(),
  });
  const [onFix, onError] = [jest.fn(), jest.fn()];
  const emit = (event, body) =>
    native.emit(event, { watchId: native.watchPositionImplAsync.mock.lastCall[0], ...body });
  const fix = (ageMs) =>
    emit('Expo.locationChanged', {
      location: { timestamp: Date.now() - ageMs, coords: { latitude: 1, longitude: 2, speed: 3 } },
    });

  test('passes on a denial, and rejects when location is switched off', async () => {
    expect(await device.locator.requestPermission()).toEqual({ granted: false, canAskAgain: false });
    native.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    await expect(device.locator.watch(onFix, onError)).rejects.toThrow('switched off');
  });

  test("watches GPS without Google's dialog, until stopped", async () => {
    const stop = await device.locator.watch(onFix, onError);
    expect(native.watchPositionImplAsync.mock.lastCall[1]).toMatchObject({
      accuracy: 4,
      mayShowUserSettingsDialog: false,
    });
    fix(0);
    emit('Expo.locationError', { reason: 'No signal' });
    stop();
    fix(0);
    expect(onFix.mock.calls).toEqual([[{ latitude: 1, longitude: 2 }]]);
    expect(onError).toHaveBeenCalledTimes(1);
    expect(native.removeWatchAsync).toHaveBeenCalled();
  });

  testOn('ios')('ignores the fix remembered from minutes ago', async () => {
    const stop = await device.locator.watch(onFix, onError);
    fix(300_000);
    stop();
    expect(onFix).not.toHaveBeenCalled();
  });
});

describe('links', () => {
  test("opens the security settings where it can, else the app's own", async () => {
    await device.links.openSecuritySettings();
    expect(device.links.reachesSecuritySettings).toBe(isAndroid);
    expect(Linking.sendIntent.mock.calls.map(([action]) => action)).toEqual(
      isAndroid ? ['android.settings.SECURITY_SETTINGS'] : [],
    );
    expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  test('dials a number as people write it, and rejects without a dialler', async () => {
    await device.links.openDialler('+1 (555) 010-0199');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:+15550100199');
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await expect(device.links.openDialler('112')).rejects.toThrow();
  });
});

describe('display', () => {
  const awake = nativeModule('ExpoKeepAwake', { activate: jest.fn(), deactivate: jest.fn() });
  const hide = jest.fn();
  nativeModule('ExpoScreenCapture', isAndroid ? { preventScreenCapture: hide } : { enableAppSwitcherProtection: hide });

  test('each holder of the screen lets go of its own hold only', async () => {
    const release = device.display.keepAwake();
    device.display.keepAwake();
    release();
    await settle();
    const [first, second] = awake.activate.mock.calls;
    expect(first).not.toEqual(second);
    expect(awake.deactivate.mock.calls).toEqual([first]);
  });

  test('secures each Android activity anew, and arms the full iOS blur once', async () => {
    await device.display.hideFromSwitcher();
    await device.display.hideFromSwitcher();
    expect(hide.mock.calls).toEqual(isAndroid ? [[], []] : [[1]]);
  });
});

test('haptics stay quiet about a phone that cannot vibrate', async () => {
  const fail = jest.fn(() => Promise.reject(nativeError('ERR_UNEXPECTED')));
  nativeModule('ExpoHaptics', { notificationAsync: fail, selectionAsync: fail });
  ['success', 'warning', 'selection'].forEach((feedback) => device.haptics.play(feedback));
  await settle();
  expect(fail.mock.calls).toEqual([['success'], ['warning'], []]);
});
