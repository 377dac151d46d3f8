import { imageEditor as expoEditor } from '@/src/infrastructure/device/expo/imageEditor';
import type { Bitmap, ImageEditor } from '@/src/infrastructure/device/media';

import { withObjectUrl } from './browserFiles';
import { loadPicture, redraw } from './pictures';
import { leaveInCache, readBlob } from './storage';

/** In a browser the manipulator saves to memory. On a phone it leaves a file, so this does too. */
const savingToCache = (bitmap: Bitmap): Bitmap => ({
  ...bitmap,
  edit: async (edit) => savingToCache(await bitmap.edit(edit)),
  async save(format, quality) {
    const url = await bitmap.save(format, quality);
    const encoded = await (await fetch(url)).blob();
    URL.revokeObjectURL(url);
    return leaveInCache('ImageManipulator', format === 'png' ? 'png' : 'jpg', encoded);
  },
});

const decodeBlob = async (blob: Blob) => savingToCache(await withObjectUrl(blob, expoEditor.decode));

export const imageEditor: ImageEditor = {
  decode: async (uri) => decodeBlob(await readBlob(uri)),
  // The web build of expo-image ignores a maximum size.
  async decodeReduced(uri, longestSide) {
    const picture = await loadPicture(await readBlob(uri));
    const scale = Math.min(1, longestSide / Math.max(picture.width, picture.height));
    return decodeBlob(await redraw(picture, scale, 'image/png'));
  },
  clearCaches: async () => {},
};
