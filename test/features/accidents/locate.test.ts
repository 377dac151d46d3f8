import { locate } from '@/src/features/accidents/application/locate';

const GRANTED = { granted: true, canAskAgain: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('gives the first fix and stops watching', async () => {
  const stop = jest.fn();
  const position = { latitude: 0, longitude: -0.1 };
  const watch = async (onFix) => onFix(position) ?? stop;
  expect(await locate({ requestPermission: async () => GRANTED, watch })).toEqual(position);
  expect(stop).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('gives up 15 seconds after the permission prompt, however long that took', async () => {
  const stop = jest.fn();
  const settled = jest.fn();
  const requestPermission = () => new Promise((resolve) => setTimeout(() => resolve(GRANTED), 40_000));
  void locate({ requestPermission, watch: async () => stop }).then(settled);

  await jest.advanceTimersByTimeAsync(40_000 + 14_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('unavailable');
  expect(stop).toHaveBeenCalledTimes(1);
});

test('tells a refused permission from location being switched off', async () => {
  const watch = () => Promise.reject(new Error('Location services are disabled'));
  expect(await locate({ requestPermission: async () => ({ granted: false }), watch })).toBe('denied');
  expect(await locate({ requestPermission: async () => GRANTED, watch })).toBe('unavailable');
});
