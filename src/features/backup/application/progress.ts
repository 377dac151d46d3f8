import type { Surveyed } from '../data/survey';

export type Stage = 'writing' | 'checking' | 'saving' | 'opening' | 'restoring';

export interface Progress {
  stage: Stage;
  /** Absent where the work is one long native call. */
  percent?: number;
}

/** Called between the steps of a long job. It throws to stop the job. */
export type Report = (progress: Progress) => void;

/** About as many records are copied in the time that one image takes. */
const IMAGE_WEIGHT = 200;

/** Counts the records and images of a database as they are copied. */
export function createTally({ tables }: Surveyed, stage: Stage, report: Report) {
  const total = tables.reduce((sum, { name, rows }) => sum + rows * (name === 'images' ? IMAGE_WEIGHT + 1 : 1), 0);
  let done = 0;
  function add(weight: number) {
    done += weight;
    report({ stage, percent: Math.floor((100 * done) / total) });
  }
  return { addRows: add, addImage: () => add(IMAGE_WEIGHT) };
}
