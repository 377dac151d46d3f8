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

/** `sizeRatio` estimates an encoding's byte size relative to `FULL`. PNG ignores `quality`. */
const PRINT_ENCODINGS: Record<'jpeg' | 'png', (Encoding & { sizeRatio: number })[]> = {
  jpeg: [
    { longestSide: 1200, quality: 0.65, sizeRatio: 0.42 },
    { longestSide: 1200, quality: 0.45, sizeRatio: 0.31 },
    { longestSide: 1000, quality: 0.45, sizeRatio: 0.22 },
    { longestSide: 800, quality: 0.4, sizeRatio: 0.14 },
  ],
  png: [
    { longestSide: 1200, quality: 1, sizeRatio: 0.56 },
    { longestSide: 800, quality: 1, sizeRatio: 0.25 },
  ],
};

/** Returns the encodings to try in order: those estimated to fit `PRINT_COPY_BYTES`, and always the smallest. */
export function selectPrintEncodings(format: 'jpeg' | 'png', fullByteSize: number): Encoding[] {
  const encodings = PRINT_ENCODINGS[format];
  const candidates = encodings.filter(({ sizeRatio }) => fullByteSize * sizeRatio <= PRINT_COPY_BYTES);
  return candidates.length > 0 ? candidates : encodings.slice(-1);
}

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
