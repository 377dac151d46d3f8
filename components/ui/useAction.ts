import { useRef, useState } from 'react';

import { type Problem, toProblem } from '@/src/shared/problem';

export interface Action<Args extends unknown[], Result> {
  /** Never rejects. Gives undefined when the work failed, or when an earlier run is still going. */
  run(...args: Args): Promise<Result | undefined>;
  busy: boolean;
  error: Problem | null;
  clearError(): void;
}

export function useAction<Args extends unknown[], Result>(
  work: (...args: Args) => Result | Promise<Result>,
): Action<Args, Result> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<Problem | null>(null);

  async function run(...args: Args) {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setError(null);
    let result: Result | undefined;
    try {
      result = await work(...args);
    } catch (failure) {
      setError(toProblem(failure));
    }
    running.current = false;
    setBusy(false);
    return result;
  }

  return { run, busy, error, clearError: () => setError(null) };
}
