import type { Device } from '@/src/infrastructure/device/Device';
import type { PickedImage } from '@/src/infrastructure/device/media';
import { failAs, ProblemError } from '@/src/shared/problem';

export type PhotoSource = 'camera' | 'gallery';

/** Gives plaintext copies: hand each to `sealImage`, or remove it. */
export async function pickImages({ imageSource }: Device, source: PhotoSource, limit: number): Promise<PickedImage[]> {
  if (source === 'gallery') return imageSource.pickFromGallery(limit).catch(failAs('problems.notAnImage'));
  if (!(await imageSource.requestCameraPermission()).granted) throw new ProblemError('problems.cameraDenied');
  return imageSource.takePhoto().catch(failAs('problems.cameraFailed'));
}

/** Never rejects: the next launch removes what is left. */
export async function removePicked({ files }: Device, picked: PickedImage[]): Promise<void> {
  await Promise.allSettled(picked.map(({ uri }) => files.remove(uri)));
}
