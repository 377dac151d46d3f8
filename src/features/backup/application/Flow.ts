import type { Services } from '@/src/infrastructure/vault/Services';
import { createObservable } from '@/src/shared/observable';
import { type Problem, ProblemError, toProblem } from '@/src/shared/problem';

import type { Progress, Report } from './progress';

export interface Activity {
  progress: Progress | null;
  problem: Problem | null;
}

/** What backing up and restoring share: state that outlives a lock, and one job at a time. None of it is in the store. */
export function createFlow<Facts>({ session }: Services, initial: Facts) {
  const state = createObservable<Facts & Activity>({ ...initial, progress: null, problem: null });
  const update = (changes: Partial<Facts> | Partial<Activity>) => state.set({ ...state.get(), ...changes });
  let running: Promise<void> | undefined;
  let stopped = false;

  return {
    state,
    update,

    /** Never rejects: a failure becomes the state's problem. A second job joins the one that is running. */
    run(job: () => Promise<void>): Promise<void> {
      if (running) return running;
      update({ problem: null });
      running = job()
        .catch((error: unknown) => update({ problem: toProblem(error) }))
        .finally(() => {
          running = undefined;
          update({ progress: null });
        });
      return running;
    },

    /** For work on the vault's contents, which ends at its next report once the app locks or the flow is stopped. */
    async whileUnlocked<Result>(work: (report: Report) => Promise<Result>): Promise<Result> {
      const isClosed = () => session.state.get().status === 'closed';
      let locked = isClosed();
      const unsubscribe = session.state.subscribe(() => {
        locked ||= isClosed();
      });
      try {
        return await work((progress) => {
          if (locked || stopped) throw new Error('The work was stopped');
          const shown = state.get().progress;
          if (progress.stage !== shown?.stage || progress.percent !== shown.percent) update({ progress });
        });
      } catch (error) {
        throw locked ? new ProblemError('problems.locked') : error;
      } finally {
        unsubscribe();
      }
    },

    async stop(): Promise<void> {
      stopped = true;
      await running;
    },
  };
}
