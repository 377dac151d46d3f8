export type Queue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. A job that waits for a later one on the same queue never ends. */
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = tail.then(job);
    tail = result.then(ignore, ignore);
    return result;
  };
}

/** For `catch` on work whose failure loses nothing, such as clean-up that the next unlock repeats. */
export function ignore(): void {}
