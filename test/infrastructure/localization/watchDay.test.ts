import { watchDay } from '@/src/infrastructure/localization/useToday';
import { dayOf } from '@/src/shared/day';

const MINUTE = 60_000;

function watch() {
  const listeners = new Set();
  const lifecycle = {
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const days = [];
  const stop = watchDay({ clock: { now: () => new Date() }, lifecycle }, () => days.push(dayOf(new Date())));
  return { days, stop, returnToApp: () => listeners.forEach((listener) => listener('active')) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 23, 30) }));
afterEach(() => jest.useRealTimers());

test('each local midnight is reported while the app stays open', () => {
  const { days } = watch();
  jest.advanceTimersByTime(30 * MINUTE - 1);
  expect(days).toEqual([]);
  jest.advanceTimersByTime(1 + 24 * 60 * MINUTE);
  expect(days).toEqual(['2027-01-08', '2027-01-09']);
});

test('a clock that moved in the background is noticed, and midnight is timed anew', () => {
  const { days, returnToApp } = watch();
  jest.setSystemTime(new Date(2027, 1, 1, 23, 59));
  returnToApp();
  jest.advanceTimersByTime(60 * MINUTE);
  expect(days).toEqual(['2027-02-01', '2027-02-02']);
});

test('nothing is reported after stopping', () => {
  const { days, stop, returnToApp } = watch();
  stop();
  returnToApp();
  jest.advanceTimersByTime(60 * MINUTE);
  expect(days).toEqual([]);
});
