import { pickImages, type PhotoSource } from '@/src/features/images/application/pickImages';
import { discardRecoveredPhotos, takeRecoveredPhotos } from '@/src/features/images/application/recoveredPhotos';
import { sealImage } from '@/src/features/images/application/sealImage';
import type { PickedImage } from '@/src/infrastructure/device/media';
import { removeFilesWithoutRow } from '@/src/infrastructure/vault/fileCleanup';
import { vaultContext, type Services } from '@/src/infrastructure/vault/Services';
import { ignore } from '@/src/shared/queue';

import {
  appendPhoto,
  awaitPhotos,
  findAwaitingReport,
  findRoom,
  stopAwaitingPhotos,
  type PhotoTarget,
} from '../data/photoRepository';

/** A plaintext copy on its way into a report. */
export interface IncomingPhoto extends PhotoTarget {
  picked: PickedImage;
}

// The app can lock at any point in these flows, so each step asks the session for the vault afresh.

export async function pickPhotos(
  { device, session }: Services,
  target: PhotoTarget,
  source: PhotoSource,
): Promise<IncomingPhoto[]> {
  const vault = await session.vault();
  const { free } = await vault.read((sql) => findRoom(sql, target.reportId));
  await vault.write((sql) => awaitPhotos(sql, target)).catch(ignore);
  try {
    return (await pickImages(device, source, free)).map((picked) => ({ ...target, picked }));
  } finally {
    await (await session.vault()).write(stopAwaitingPhotos).catch(ignore);
  }
}

/** What was picked for a report while Android destroyed the app. */
export async function claimRecoveredPhotos({ device, session }: Services): Promise<IncomingPhoto[]> {
  const vault = await session.vault();
  const target = await vault.read(findAwaitingReport);
  if (!target) {
    await discardRecoveredPhotos(device);
    return [];
  }
  await vault.write(stopAwaitingPhotos).catch(ignore);
  return (await takeRecoveredPhotos(device)).map((picked) => ({ ...target, picked }));
}

/** Leaves the plaintext copy to the caller, who may want to try again. */
export async function storePhoto(services: Services, { picked, ...target }: IncomingPhoto): Promise<void> {
  const image = await sealImage(await vaultContext(services), picked, { printCopy: true, keepPicked: true });
  const vault = await services.session.vault();
  try {
    await vault.write((sql) => appendPhoto(sql, target, image, services.device.clock.now()));
  } catch (error) {
    await removeFilesWithoutRow(vault, [image.id]).catch(ignore);
    throw error;
  }
}
