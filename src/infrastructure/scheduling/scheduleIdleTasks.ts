/** A task runs after this delay even if the JavaScript thread never becomes idle. */
const IDLE_TIMEOUT_MS = 1000;

/** Runs `tasks` in order, one per idle callback, so that input is handled between them. Returns a cancel function. */
export function scheduleIdleTasks(tasks: readonly (() => unknown)[]): () => void {
  let callbackId: number | undefined;

  function scheduleTask(index: number) {
    const task = tasks[index];
    if (!task) return;
    callbackId = requestIdleCallback(
      () => {
        scheduleTask(index + 1);
        task();
      },
      { timeout: IDLE_TIMEOUT_MS },
    );
  }

  scheduleTask(0);
  return () => {
    if (callbackId !== undefined) cancelIdleCallback(callbackId);
  };
}
