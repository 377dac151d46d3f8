import type { Device } from '@/src/infrastructure/device/Device';
import type { Bitmap, BitmapEdit, PickedImage } from '@/src/infrastructure/device/media';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { failAs, ProblemError } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';

import {
  FULL,
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
  megapixels,
  needsReducedDecoding,
  PRINT_COPY_BYTES,
  selectPrintEncodings,
  shrinkToFit,
  THUMBNAIL,
  UNSHRUNK_QUALITY,
  type Encoding,
  type Size,
} from '../domain/sizing';
import type { StoredImage } from '../domain/StoredImage';

export interface SealOptions {
  /** Also keeps a small copy for PDFs. */
  printCopy?: boolean;
  /** Leaves the plaintext for the caller to remove, so that a photo that can't be retaken can be tried again. */
  keepPicked?: boolean;
  /** Rotation and cropping for the decoded size, applied before shrinking. */
  edits?: (decoded: Size) => BitmapEdit[];
  /** If the picture is shrunk, gets it at its decoded size too, without metadata. A failure here loses only that. */
  keepUnshrunk?: (bytes: Uint8Array, size: Size) => Promise<void>;
}

type Format = 'jpeg' | 'png';

/** JPEG would turn transparent parts black. */
const formatFor = (uri: string): Format => (/\.(png|gif|webp)$/i.test(uri) ? 'png' : 'jpeg');

const LAST_BYTES: Record<Format, number[]> = { jpeg: [0xff, 0xd9], png: [0x60, 0x82] };

async function decodeWithinLimits({ files, imageEditor }: Device, picked: PickedImage): Promise<Bitmap> {
  const megabytes = ((await files.info(picked.uri))?.size ?? 0) / 1e6;
  if (megabytes > MAX_IMAGE_MEGABYTES || megapixels(picked) > MAX_IMAGE_MEGAPIXELS) {
    throw new ProblemError('problems.imageTooLarge', {
      megabytes: MAX_IMAGE_MEGABYTES,
      megapixels: MAX_IMAGE_MEGAPIXELS,
    });
  }
  // Twice the stored size leaves room to crop.
  const decoding = needsReducedDecoding(picked)
    ? imageEditor.decodeReduced(picked.uri, FULL.longestSide * 2)
    : imageEditor.decode(picked.uri);
  return decoding.catch(failAs('problems.notAnImage'));
}

async function encode({ files }: Device, bitmap: Bitmap, format: Format, quality: number): Promise<Uint8Array> {
  const uri = await bitmap.save(format, quality);
  const bytes = await files.read(uri).finally(() => files.remove(uri));
  // Android reports no error when a full disk cuts the encoder's output short.
  const isWhole = LAST_BYTES[format].every((byte, index) => bytes[bytes.length - 2 + index] === byte);
  if (!isWhole) throw new ProblemError('problems.storageFull');
  return bytes;
}

/**
 * Stores a picked image upright, shrunk, without metadata and encrypted, and removes the plaintext whatever happens.
 * The files belong to nothing until `setImages` gives them a row.
 */
export async function sealImage(
  { device, vault }: VaultContext,
  picked: PickedImage,
  { printCopy = false, keepPicked, edits, keepUnshrunk }: SealOptions = {},
): Promise<StoredImage> {
  const id = device.cipher.randomId();
  const format = formatFor(picked.uri);
  const bitmaps: Bitmap[] = [];

  async function held(making: Promise<Bitmap>) {
    const bitmap = await making;
    bitmaps.push(bitmap);
    return bitmap;
  }

  async function render(source: Bitmap, { longestSide, quality }: Encoding) {
    const shrink = shrinkToFit(source, longestSide);
    const bitmap = shrink ? await held(source.edit(shrink)) : source;
    return { bitmap, bytes: await encode(device, bitmap, format, quality) };
  }

  try {
    let source = await held(decodeWithinLimits(device, picked));
    for (const edit of edits?.(source) ?? []) source = await held(source.edit(edit));
    const full = await render(source, FULL);
    await vault.files.write(id, 'full', full.bytes);

    let smallest = full;
    if (printCopy) {
      for (const step of selectPrintEncodings(format, full.bytes.length)) {
        if (smallest.bytes.length > PRINT_COPY_BYTES) smallest = await render(smallest.bitmap, step);
      }
      await vault.files.write(id, 'print', smallest.bytes);
    }
    await vault.files.write(id, 'thumb', (await render(smallest.bitmap, THUMBNAIL)).bytes);

    if (keepUnshrunk && full.bitmap !== source) {
      const size = { width: source.width, height: source.height };
      await encode(device, source, format, UNSHRUNK_QUALITY)
        .then((bytes) => keepUnshrunk(bytes, size))
        .catch(ignore);
    }

    return {
      id,
      mimeType: `image/${format}`,
      width: full.bitmap.width,
      height: full.bitmap.height,
      byteSize: full.bytes.length,
      hasPrintCopy: printCopy,
      createdAt: device.clock.now().toISOString(),
    };
  } catch (error) {
    await vault.files.remove([id]).catch(ignore);
    throw error;
  } finally {
    bitmaps.forEach((bitmap) => bitmap.release());
    if (!keepPicked) await device.files.remove(picked.uri).catch(ignore);
    if (needsReducedDecoding(picked)) await device.imageEditor.clearCaches().catch(ignore);
  }
}
