import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImageSource, PickedImage } from '../media';
import { toPermission } from './permission';

/** With these, the picker copies the file as it is, and never decodes a huge photo to recompress it. */
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

// Android measures an unreadable file as -1 by -1.
const imagesOf = ({ assets }: ImagePickerResult): PickedImage[] =>
  (assets ?? []).map(({ uri, width, height }) => ({ uri, width: Math.max(width, 0), height: Math.max(height, 0) }));

export const imageSource: ImageSource = {
  requestCameraPermission: () => requestCameraPermissionsAsync().then(toPermission),
  takePhoto: () => launchCameraAsync(UNTOUCHED).then(imagesOf),

  pickFromGallery: (limit) =>
    launchImageLibraryAsync({
      ...UNTOUCHED,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: limit > 1,
    }).then(imagesOf),

  async collectPending() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? imagesOf(result) : [];
  },
};
