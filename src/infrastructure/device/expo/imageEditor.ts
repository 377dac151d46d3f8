import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import type { Bitmap, BitmapEdit, ImageEditor } from '../media';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

const FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function apply(context: ImageManipulatorContext, edit: BitmapEdit) {
  if ('resize' in edit) context.resize(edit.resize);
  else if ('rotate' in edit) context.rotate(edit.rotate);
  else context.crop(edit.crop);
}

async function render(source: Source, edit?: BitmapEdit): Promise<Bitmap> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (edit) apply(context, edit);
    const image = await context.renderAsync();
    return {
      width: image.width,
      height: image.height,
      edit: (next) => render(image, next),
      save: async (format, quality) => (await image.saveAsync({ format: FORMATS[format], compress: quality })).uri,
      release: () => image.release(),
    };
  } finally {
    context.release();
  }
}

export const imageEditor: ImageEditor = {
  decode: (uri) => render(uri),

  async decodeReduced(uri, longestSide) {
    const reduced = await Image.loadAsync({ uri }, { maxWidth: longestSide, maxHeight: longestSide });
    try {
      return await render(reduced);
    } finally {
      reduced.release();
    }
  },

  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
