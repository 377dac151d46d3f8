import '@/dev/system/idleCallbackPolyfill';

import { scheduleIdleTasks } from '@/src/infrastructure/scheduling/scheduleIdleTasks';

jest.useFakeTimers();

test('runs the tasks asynchronously and in order', () => {
  const calls = [];
  scheduleIdleTasks([() => calls.push('first'), () => calls.push('second')]);
  calls.push('caller');
  jest.runAllTimers();
  expect(calls).toEqual(['caller', 'first', 'second']);
});

test('canceling skips the remaining tasks', () => {
  const remainingTask = jest.fn();
  const cancelTasks = scheduleIdleTasks([() => cancelTasks(), remainingTask]);
  jest.runAllTimers();
  expect(remainingTask).not.toHaveBeenCalled();
});
