import { type Services, vaultContext } from '@/src/infrastructure/vault/Services';
import { createObservable } from '@/src/shared/observable';
import { type Problem, toProblem } from '@/src/shared/problem';

import { fillSlot, type Slot, type SlotImage } from '../domain/slots';
import type { StoredImage } from '../domain/StoredImage';
import type { Tidying } from '../domain/tidying';
import { createDarkroom } from './Darkroom';
import { type PhotoSource, pickImages, removePicked } from './pickImages';
import { sealPdf } from './sealPdf';

export type SlotSource = PhotoSource | 'pdf';

export interface SlotField {
  max: number;
  /** Its pictures also get a small copy for PDFs. */
  printCopy?: boolean;
  get(): SlotImage[];
  set(images: SlotImage[]): void;
}

export interface FillerState {
  progress?: { number: number; total: number };
  problem?: Problem;
  /** Joins the form once the driver has seen it open. */
  unconfirmed?: { pdf: StoredImage; slot: Slot };
}

/** Fills one field's slots. It needs no screen, so a photo taken while the app locks still arrives. */
export function createSlotFiller(services: Services, field: SlotField, unsaved: Set<string>) {
  const { device } = services;
  const darkroom = createDarkroom(services, unsaved, field.printCopy);
  const state = createObservable<FillerState>({});
  const change = (changes: FillerState) => state.set({ ...state.get(), ...changes });
  const report = (error: unknown) => change({ problem: toProblem(error) });
  const place = (slot: Slot, image: StoredImage) => field.set(fillSlot(field.get(), slot, image));

  async function addPictures(source: PhotoSource, slot: Slot) {
    const room = slot.side || slot.image ? 1 : field.max - field.get().length;
    const picked = await pickImages(device, source, room);
    const taken = picked.slice(0, room);
    const surplus = picked.slice(room);
    await removePicked(device, surplus);
    if (surplus.length > 0) report({ key: 'images.noRoom', values: { count: surplus.length } } satisfies Problem);
    for (const [index, picture] of taken.entries()) {
      change({ progress: { number: index + 1, total: taken.length } });
      await darkroom.seal(picture).then((image) => place(slot, image), report);
    }
    return picked.length > 0;
  }

  async function addPdf(slot: Slot) {
    const picked = await device.filePicker.pickFile(['application/pdf']);
    if (!picked) return false;
    change({ progress: { number: 1, total: 1 } });
    const pdf = await sealPdf(await vaultContext(services), picked.uri);
    unsaved.add(pdf.id);
    change({ unconfirmed: { slot, pdf } });
    return true;
  }

  return {
    state,
    originOf: darkroom.originOf,
    /** Gives false if the driver canceled. Never rejects: a failure lands in the state. */
    async add(source: SlotSource, slot: Slot): Promise<boolean> {
      state.set({});
      const picked = await (source === 'pdf' ? addPdf(slot) : addPictures(source, slot)).catch(report);
      change({ progress: undefined });
      return picked !== false;
    },
    confirmPdf() {
      const { unconfirmed } = state.get();
      if (unconfirmed) place(unconfirmed.slot, unconfirmed.pdf);
      change({ unconfirmed: undefined });
    },
    /** Drops the problem, or the PDF that waits for confirmation. */
    dismiss: () => state.set({}),
    tidy: async (image: SlotImage, tidying: Tidying) =>
      place({ side: image.side ?? null, image }, await darkroom.tidy(image, tidying)),
    remove: ({ id }: SlotImage) => field.set(field.get().filter((image) => image.id !== id)),
  };
}

export type SlotFiller = ReturnType<typeof createSlotFiller>;
