import { z } from 'zod/v3';

import type { StoredImage } from './StoredImage';

export const SIDES = ['front', 'back'] as const;
export type Side = (typeof SIDES)[number];

export type SlotImage = StoredImage & { side?: Side | null };

/** A place in a form, empty or holding an image. */
export interface Slot {
  side: Side | null;
  image?: SlotImage;
}

export const imageList = () => z.array(z.custom<SlotImage>());

export const sideSlots = (images: SlotImage[]): Slot[] => [
  ...SIDES.map((side) => ({ side, image: images.find((image) => image.side === side) })),
  ...images.filter((image) => !image.side).map((image) => ({ side: null, image })),
];

export const listSlots = (images: SlotImage[], max: number): Slot[] => [
  ...images.map((image) => ({ side: null, image })),
  ...(images.length < max ? [{ side: null }] : []),
];

/** Puts an image in a slot, in place of what it held. */
export function fillSlot(images: SlotImage[], { side, image: held }: Slot, image: StoredImage): SlotImage[] {
  const placed = { ...image, side };
  const isReplaced = (other: SlotImage) => other.id === held?.id || (side !== null && other.side === side);
  if (images.some(isReplaced)) return images.map((other) => (isReplaced(other) ? placed : other));
  return side === 'front' ? [placed, ...images] : [...images, placed];
}
