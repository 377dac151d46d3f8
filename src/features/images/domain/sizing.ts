import type { BitmapEdit } from '@/src/infrastructure/device/media';

export interface Size {
  width: number;
  height: number;
}

export interface Encoding {
  longestSide: number;
  quality: number;
}

export const FULL: Encoding = { longestSide: 1600, quality: 0.8 };
export const THUMBNAIL: Encoding = { longestSide: 400, quality: 0.7 };
export const UNSHRUNK_QUALITY = 0.9;

/** Thirty copies of this size keep a report under 7 MB, which any mail service takes. */
export const PRINT_COPY_BYTES = 215_000;

/** Tried in turn until the copy is small enough. PNG ignores quality, and stops while print is still legible. */
export const PRINT_COPY_STEPS: Record<'jpeg' | 'png', Encoding[]> = {
  jpeg: [
    { longestSide: 1200, quality: 0.65 },
    { longestSide: 1200, quality: 0.45 },
    { longestSide: 1000, quality: 0.45 },
    { longestSide: 800, quality: 0.4 },
  ],
  png: [
    { longestSide: 1200, quality: 1 },
    { longestSide: 800, quality: 1 },
  ],
};

/** A 200 MP phone makes files of up to about 80 MB. */
export const MAX_IMAGE_MEGABYTES = 150;
export const MAX_IMAGE_MEGAPIXELS = 300;

/** An insurer's card is well under 1 MB, and a scanned policy a few. */
export const MAX_PDF_MEGABYTES = 25;

/** About 100 MB of pixels. */
const LARGEST_FULL_DECODE_MEGAPIXELS = 26;

export const megapixels = ({ width, height }: Size) => (width * height) / 1e6;

/** A size that the picker could not read might be any size. */
export const needsReducedDecoding = (size: Size) =>
  size.width <= 0 || megapixels(size) > LARGEST_FULL_DECODE_MEGAPIXELS;

/** Null when the picture already fits: resizing would enlarge it. */
export function shrinkToFit({ width, height }: Size, longestSide: number): BitmapEdit | null {
  if (Math.max(width, height) <= longestSide) return null;
  return { resize: width >= height ? { width: longestSide } : { height: longestSide } };
}

export const turnedSize = ({ width, height }: Size, angle: number): Size =>
  angle % 180 === 0 ? { width, height } : { width: height, height: width };

/** The largest size of the same shape that the room holds. */
export function fitInto(room: Size, { width, height }: Size): Size {
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}
