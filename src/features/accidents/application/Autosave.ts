import { createObservable, type Observable } from '@/src/shared/observable';
import { toProblem, type Problem } from '@/src/shared/problem';

import { createStoredRows, type DraftChanges, type DraftRow } from '../domain/draftRows';

export interface Autosave {
  saving: Observable<boolean>;
  /** Why the last write failed. It stays until one succeeds. */
  problem: Observable<Problem | null>;
  /** How many entries are too long to be stored. */
  refused: Observable<number>;
  /** Call it after each change. Never rejects; gives true once the disk holds all that is on screen. */
  save(): Promise<boolean>;
  /** For a row that reached the disk by another way. */
  noteStored(row: DraftRow): void;
}

/** Writes one difference at a time. What is typed during a slow write goes into the next, so the last value wins. */
export function createAutosave(read: () => DraftRow[], write: (changes: DraftChanges) => Promise<void>): Autosave {
  const stored = createStoredRows();
  const saving = createObservable(false);
  const problem = createObservable<Problem | null>(null);
  const refused = createObservable(0);
  let writing: Promise<boolean> | undefined;
  let asked = false;

  async function attempt(changes: DraftChanges) {
    try {
      await write(changes);
      changes.changed.forEach(stored.noteStored);
      changes.removed.forEach(stored.noteRemoved);
      problem.set(null);
    } catch (error) {
      changes.changed.forEach(stored.noteUncertain);
      problem.set(toProblem(error));
    }
  }

  async function writeUntilCaughtUp() {
    while (asked) {
      asked = false;
      const changes = stored.compare(read());
      refused.set(changes.refused);
      if (changes.changed.length + changes.removed.length === 0) continue;
      saving.set(true);
      await attempt(changes);
    }
    writing = undefined;
    saving.set(false);
    return !problem.get() && refused.get() === 0;
  }

  function save() {
    asked = true;
    // Starts after this turn, so that fields which are set together are stored together.
    return (writing ??= Promise.resolve().then(writeUntilCaughtUp));
  }

  return { saving, problem, refused, save, noteStored: stored.noteStored };
}
