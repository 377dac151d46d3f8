import { emergencyNumber } from '@/src/features/emergency/domain/emergencyNumber';
import { createLock } from '@/src/features/lock/application/Lock';
import { freshPhone } from '@/test/support/testVault';

const prompt = { message: 'Open your vault', cancelLabel: 'Cancel' };
const settle = () => new Promise((resolve) => setImmediate(resolve));

function launch() {
  const { device, controls } = freshPhone();
  const lock = createLock(device);
  lock.watch();
  return { controls, state: lock.state.get, authenticate: () => lock.authenticate(prompt) };
}

test.each([
  [59, 'unlocked'],
  [60, 'locked'],
  [-1, 'locked'],
])('after %d s in the background the app is %s', async (seconds, expected) => {
  const { controls, state, authenticate } = launch();
  await authenticate();
  controls.background(seconds);
  expect(state()).toBe(expected);
});

test('short absences do not add up', async () => {
  const { controls, state, authenticate } = launch();
  await authenticate();
  controls.background(40);
  controls.background(40);
  expect(state()).toBe('unlocked');
});

test('a refusal keeps the vault closed, and does not close an open one', async () => {
  const { controls, state, authenticate } = launch();
  controls.queueAuthentication('refused', 'approved', 'refused');
  expect([await authenticate(), state()]).toEqual([false, 'refused']);
  expect([await authenticate(), state()]).toEqual([true, 'unlocked']);
  expect([await authenticate(), state()]).toEqual([false, 'unlocked']);
});

test('two requests at once show one prompt', async () => {
  const { controls, authenticate } = launch();
  expect(await Promise.all([authenticate(), authenticate()])).toEqual([true, true]);
  expect(controls.authenticationPrompts()).toHaveLength(1);
});

test('removing the screen lock closes the vault until one is set again', async () => {
  const { controls, state, authenticate } = launch();
  await authenticate();
  controls.setScreenLock(false);
  controls.background(5);
  await settle();
  expect([state(), await authenticate()]).toEqual(['noScreenLock', false]);

  controls.setScreenLock(true);
  controls.background(5);
  await settle();
  expect(state()).toBe('locked');
});

test('the emergency number follows the region', () => {
  expect(['US', 'GB', 'AU', 'DE', 'TR', null].map(emergencyNumber)).toEqual(['911', '999', '000', '112', '112', '112']);
});
