import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, TextInput } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { App } from '@/app/App';
import { awaitPhotos } from '@/src/features/accidents/data/photoRepository';

import { newReport } from '../features/accidents/openDraft';
import { makeTestImage } from '../support/testPhone';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A phone's inputs are DOM-like nodes; Jest's stand-in for them is not.
TextInput.prototype.compareDocumentPosition = () => 0;

// A first run transpiles every library that the app loads.
const WAIT_OPTIONS = { timeout: 240_000 };

const find = (role, name, state = {}) => screen.findByRole(role, { name, ...state }, WAIT_OPTIONS);
const tap = async (role, name) => {
  const control = await find(role, name);
  await act(async () => fireEvent.press(control));
};

test(
  'a photo taken while the app was destroyed is in its draft after unlocking, and every step draws',
  async () => {
    const backListeners = jest.spyOn(BackHandler, 'addEventListener');
    const { app, id } = await newReport();
    await app.vault.write((sql) => awaitPhotos(sql, { reportId: id, shot: 'theirPlate' }));
    await app.controls.leavePendingImages(makeTestImage());
    render(<App device={app.phone.relaunch()} />);

    await tap('button', 'Open');
    await tap('button', 'Next');
    await tap('button', 'Add driver');
    await tap('button', 'Next');
    expect(await find('button', 'Their plate, taken')).toBeOnTheScreen();
    await tap('button', 'Next');
    await tap('button', 'Vehicle B');
    await tap('button', 'Next');
    expect(await find('button', 'Preview PDF')).toBeOnTheScreen();

    if (Platform.OS === 'android') await act(async () => backListeners.mock.lastCall[1]());
    else await tap('button', 'Back');
    expect(await find('tab', '4. Notes', { selected: true })).toBeOnTheScreen();
  },
  WAIT_OPTIONS.timeout,
);
