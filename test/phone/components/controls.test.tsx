import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useConfirm } from '@/components/ui/useConfirm';

import { renderInKit, settle, tap } from './renderInKit';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.useFakeTimers();

const button = (name) => screen.queryByRole('button', { name });

function Asker({ onAnswer }) {
  const confirm = useConfirm();
  return (
    <Button
      label="Ask"
      onPress={() => confirm({ title: 'Delete it?', confirmLabel: 'Delete', destructive: true }).then(onAnswer)}
    />
  );
}

test('a button ignores taps until its work has settled', async () => {
  const save = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 300)));
  renderInKit(<Button label="Save" onPress={save} />);
  fireEvent.press(button('Save'));
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(1);
  await tap('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('a failure that nobody catches is shown, without the native message', async () => {
  renderInKit(<Button label="Save" onPress={() => Promise.reject(new Error('ENOSPC writing KT-482'))} />);
  await tap('Save');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText(/KT-482/)).toBeNull();
});

test.each([
  ['Delete', true, [['warning']]],
  ['Cancel', false, []],
])('a question hides the screen until %s answers it', async (choice, answer, haptics) => {
  const onAnswer = jest.fn();
  const device = renderInKit(<Asker onAnswer={onAnswer} />);
  await tap('Ask');
  expect(button('Ask')).toBeNull();
  await tap(choice);
  expect(onAnswer.mock.calls).toEqual([[answer]]);
  expect(device.haptics.play.mock.calls).toEqual(haptics);
  expect(button('Ask')).toBeEnabled();
  expect(screen.queryByText('Delete it?', { includeHiddenElements: true })).toBeNull();
});

test('a question that is open when the app locks is answered with no', async () => {
  const onAnswer = jest.fn();
  renderInKit(<Asker onAnswer={onAnswer} />);
  await tap('Ask');
  screen.unmount();
  await settle();
  expect(onAnswer.mock.calls).toEqual([[false]]);
});

test('the system’s way back closes only the top overlay', async () => {
  const backHandlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  async function goBack(title) {
    if (Platform.OS === 'android') act(() => backHandlers.forEach((handler) => handler()));
    else fireEvent(screen.getByLabelText(title), 'accessibilityEscape');
    await settle();
  }
  const [onAnswer, closeSheet] = [jest.fn(), jest.fn()];
  renderInKit(
    <Sheet visible title="Options" onClose={closeSheet}>
      <Asker onAnswer={onAnswer} />
    </Sheet>,
  );
  await tap('Ask');
  await goBack('Delete it?');
  expect(onAnswer.mock.calls).toEqual([[false]]);
  expect(closeSheet).not.toHaveBeenCalled();
  await goBack('Options');
  expect(closeSheet).toHaveBeenCalledTimes(1);
});

test('the stepper announces where the driver is', () => {
  renderInKit(<Stepper steps={['Scene', 'People', 'Photos', 'Notes', 'Review']} current={1} onSelect={jest.fn()} />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Step 2 of 5: People');
});
