/** Awaited between slices of long work, with the share that is done. */
export type Pace = (done: number) => Promise<void> | void;

const SLICE = 400;

export async function inSlices<Item>(items: Item[], pace: Pace, work: (slice: Item[]) => unknown): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    await work(items.slice(start, start + SLICE));
    await pace(Math.min(1, (start + SLICE) / items.length));
  }
}

/** The pace of a step that takes the whole from one share to another. */
export const between =
  (pace: Pace, from: number, to: number): Pace =>
  (done) =>
    pace(from + done * (to - from));
