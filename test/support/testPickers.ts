import path from 'node:path';

import type { PhoneStorage } from '@/dev/node/phoneStorage';
import { publicFolder } from '@/dev/system/folders';
import type { Permissions } from '@/dev/system/permissions';
import type { FilePicker, ImageSource, PickedImage } from '@/src/infrastructure/device/media';

import { makeTestImage, readTestImage } from './testImage';

function measure(bytes: Uint8Array) {
  try {
    return readTestImage(bytes);
  } catch {
    return { width: 0, height: 0, format: 'jpeg' };
  }
}

/** Each opening of a picker takes the next queued answer; with none queued, the driver cancels. */
export function createTestPickers(storage: PhoneStorage, permissions: Permissions) {
  const imageAnswers: Uint8Array[][] = [];
  const fileAnswers: { name: string; content: Uint8Array | string }[] = [];
  const folderAnswers: string[] = [];
  const pending: PickedImage[] = [];

  async function pickedImage(bytes: Uint8Array = makeTestImage()): Promise<PickedImage> {
    const { width, height, format } = measure(bytes);
    return { uri: await storage.leaveInCache('ImagePicker', format, bytes), width, height };
  }
  const nextImages = () => Promise.all((imageAnswers.shift() ?? []).map(pickedImage));

  const imageSource: ImageSource = {
    requestCameraPermission: () => permissions.request('camera'),
    async takePhoto() {
      if (!permissions.check('camera').granted) throw new Error('Missing camera permission');
      return nextImages();
    },
    pickFromGallery: nextImages,
    collectPending: async () => pending.splice(0),
  };

  const filePicker: FilePicker = {
    async pickFile() {
      const file = fileAnswers.shift();
      if (!file) return null;
      const extension = path.extname(file.name).slice(1);
      return {
        name: file.name,
        uri: await storage.leaveInCache('DocumentPicker', extension, Buffer.from(file.content)),
      };
    },
    pickFolder: async () => folderAnswers.shift() ?? null,
    copyIntoFolder: storage.copyIntoFolder,
  };

  const controls = {
    /** Puts an image in the picker's cache at once, for code that starts from a picked image. */
    pickedImage,
    /** One answer of the camera or the gallery. As with older pickers, the limit is ignored. */
    queueImages: (...images: Uint8Array[]) => void imageAnswers.push(images),
    queueFile: (name: string, content: Uint8Array | string) => void fileAnswers.push({ name, content }),
    queueFolder(name = 'Downloads') {
      folderAnswers.push(publicFolder(name));
      return publicFolder(name);
    },
    /** As if picked while Android destroyed the app's activity. */
    async leavePendingImages(...images: Uint8Array[]) {
      pending.push(...(await Promise.all(images.map(pickedImage))));
    },
  };
  return { imageSource, filePicker, controls };
}
