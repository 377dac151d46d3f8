import type { Device } from '@/src/infrastructure/device/Device';
import type { PickedImage } from '@/src/infrastructure/device/media';
import { removeLeftovers } from '@/src/infrastructure/vault/caches';
import { ignore } from '@/src/shared/queue';

import { removePicked } from './pickImages';

const recovered = new WeakMap<Device, Promise<PickedImage[]>>();

async function recoverThenSweep(device: Device): Promise<PickedImage[]> {
  const photos = await device.imageSource.collectPending().catch(() => []);
  await removeLeftovers(
    device,
    photos.map((photo) => photo.uri),
  ).catch(ignore);
  return photos;
}

/** Removes the plaintext of a killed run, sparing a photo that was taken while Android destroyed the app. */
export function sweepAtLaunch(device: Device): void {
  recovered.set(device, recoverThenSweep(device));
}

/** Gives the spared photos once. Hand each to `sealImage`, or remove it. */
export async function takeRecoveredPhotos(device: Device): Promise<PickedImage[]> {
  const photos = recovered.get(device);
  recovered.delete(device);
  return photos ?? [];
}

/** For photos that nothing waits for: their form went with the app. */
export async function discardRecoveredPhotos(device: Device): Promise<void> {
  await removePicked(device, await takeRecoveredPhotos(device));
}
