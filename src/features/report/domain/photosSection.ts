import type { ReportPhoto } from '@/src/features/accidents/domain/Report';
import { section, typed } from '@/src/features/pdf/domain/blocks';
import { galleryRows } from '@/src/features/pdf/domain/gallery';
import { html } from '@/src/features/pdf/domain/html';
import type { Translate } from '@/src/infrastructure/localization/keys';

import { line } from './lines';

export interface PrintedPhoto extends ReportPhoto {
  number: number;
  /** Null for a damaged photo. */
  source: string | null;
}

function captionOf({ number, shot, category, caption }: PrintedPhoto, t: Translate) {
  const subject = t(shot ? `accidents.shot.${shot}` : `accidents.category.${category}`);
  return [
    html`<span class="strong">${t('report.photo', { number })}</span> <span class="quiet">· ${subject}</span>`,
    line(typed(caption)),
  ];
}

export function photosSection(photos: PrintedPhoto[], t: Translate) {
  const pictures = photos.map((photo) => ({ ...photo, caption: captionOf(photo, t) }));
  return section(t('report.section.photos'), galleryRows(pictures, t('pdf.damagedPhoto')));
}
