import type { ImageSource, PickedImage } from '@/src/infrastructure/device/media';

import { chooseFiles, extensionOf, withObjectUrl } from './browserFiles';
import { loadPicture, svgToJpeg } from './pictures';
import { showSheet } from './sheets/sheets';
import { leaveInCache } from './storage';
import { inAnotherApp, system } from './system';

let shotCount = 0;

export async function toPickedImage(file: File): Promise<PickedImage> {
  const { width, height } = await loadPicture(file).catch(() => ({ width: 0, height: 0 }));
  return { uri: await leaveInCache('ImagePicker', extensionOf(file), file), width, height };
}

async function openCamera(): Promise<File[]> {
  const { roadScene } = await import('@/dev/specimens/roadScene');
  const specimen = await svgToJpeg(roadScene(shotCount++));
  const action = await withObjectUrl(specimen, (url) =>
    showSheet({
      look: 'fullscreen',
      title: 'Camera',
      content: <img src={url} alt="A specimen picture of a dented car" />,
      actions: ['Take picture', 'Choose a file', 'Cancel'],
    }),
  );
  if (action === 'Choose a file') return chooseFiles('image/*');
  return action === 'Take picture' ? [specimen] : [];
}

const pickWith = async (picker: () => Promise<File[]>) => Promise.all((await inAnotherApp(picker)).map(toPickedImage));

export const imageSource: ImageSource = {
  requestCameraPermission: () => system.permissions.request('camera'),
  async takePhoto() {
    if (!system.permissions.check('camera').granted) throw new Error('Missing camera permission');
    return pickWith(openCamera);
  },
  // Like older Android pickers, the browser's chooser cannot be held to a limit above one.
  pickFromGallery: (limit) => pickWith(() => chooseFiles('image/*', limit > 1)),
  collectPending: async () => [],
};
