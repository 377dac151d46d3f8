import { createSlotFiller } from '@/src/features/images/application/SlotFiller';
import { createObservable } from '@/src/shared/observable';

export const FREE = { side: null };

/** A form's image field without the form. */
export function slotField(app, initial = [], max = 4) {
  const { get, set } = createObservable(initial);
  const unsaved = new Set<string>();
  return { ...createSlotFiller(app, { max, get, set }, unsaved), images: get, unsaved };
}
