import type { Translate } from '@/src/infrastructure/localization/keys';

import type { SlotImage } from '../domain/slots';
import { isPdf } from '../domain/StoredImage';

/** "Front", "Image 2" or "PDF 1". */
export function imageName(t: Translate, image: SlotImage, among: SlotImage[]): string {
  if (image.side) return t(`images.side.${image.side}`);
  const number = among.filter((other) => isPdf(other) === isPdf(image)).findIndex(({ id }) => id === image.id) + 1;
  return t(isPdf(image) ? 'images.pdf.numbered' : 'images.numbered', { number });
}
