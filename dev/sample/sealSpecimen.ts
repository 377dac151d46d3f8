import { toPickedImage } from '@/dev/browser/imageSource';
import { svgToJpeg } from '@/dev/browser/pictures';
import { sealImage, type SealOptions } from '@/src/features/images/application/sealImage';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';

/** Stores a drawing as the app stores a photo that the driver picked. */
export const sealSpecimen = async (context: VaultContext, svg: string, options?: SealOptions) =>
  sealImage(context, await toPickedImage(await svgToJpeg(svg)), options);
