import type { PhoneStorage } from '@/dev/node/phoneStorage';
import type { Bitmap, BitmapEdit, ImageEditor } from '@/src/infrastructure/device/media';

import { makeTestImage, readTestImage, type TestImage } from './testImage';

type Size = Pick<TestImage, 'width' | 'height'>;

const scaled = ({ width, height }: Size, factor: number): Size => ({
  width: Math.max(1, Math.round(width * factor)),
  height: Math.max(1, Math.round(height * factor)),
});

function sizeAfter(size: Size, edit: BitmapEdit): Size {
  if ('rotate' in edit) return edit.rotate === 180 ? size : { width: size.height, height: size.width };
  if ('resize' in edit) {
    return scaled(size, 'width' in edit.resize ? edit.resize.width / size.width : edit.resize.height / size.height);
  }
  const { originX, originY, width, height } = edit.crop;
  const isInside = Math.min(originX, originY) >= 0 && originX + width <= size.width && originY + height <= size.height;
  if (!isInside || Math.min(width, height) < 1) throw new Error('The crop must lie inside the source image');
  return scaled({ width, height }, 1);
}

/** Does an editor's arithmetic and leaves its cache files, without touching a pixel. */
export function createTestImageEditor(storage: PhoneStorage) {
  const unreleased = new Set<Bitmap>();
  const decodedSizes: Size[] = [];

  function bitmapOf({ width, height }: Size, payload: Uint8Array): Bitmap {
    const requireHeld = () => {
      if (!unreleased.has(bitmap)) throw new Error('Cannot use a shared object that was already released');
    };
    const bitmap: Bitmap = {
      width,
      height,
      async edit(edit) {
        requireHeld();
        return bitmapOf(sizeAfter(bitmap, edit), payload);
      },
      async save(format) {
        requireHeld();
        const bytes = makeTestImage({ width, height, format, payload });
        return storage.leaveInCache('ImageManipulator', format === 'png' ? 'png' : 'jpg', bytes);
      },
      release: () => void unreleased.delete(bitmap),
    };
    unreleased.add(bitmap);
    return bitmap;
  }

  async function decodeReduced(uri: string, longestSide: number) {
    const image = readTestImage(await storage.files.read(uri));
    const size = scaled(image, Math.min(1, longestSide / Math.max(image.width, image.height)));
    decodedSizes.push(size);
    return bitmapOf(size, image.payload);
  }

  const imageEditor: ImageEditor = {
    decode: (uri) => decodeReduced(uri, Infinity),
    decodeReduced,
    clearCaches: async () => {},
  };
  return { imageEditor, controls: { decodedSizes: () => [...decodedSizes], unreleasedBitmaps: () => unreleased.size } };
}
