import { saveChanges } from '@/src/features/accidents/data/draftRepository';
import { insertReport } from '@/src/features/accidents/data/reportRepository';
import { contentRows } from '@/src/features/accidents/domain/draftRows';
import { sealImage } from '@/src/features/images/application/sealImage';
import { setImages } from '@/src/features/images/data/imageRepository';
import { printPdf } from '@/src/features/pdf/application/printPdf';
import { composeReport } from '@/src/features/report/application/composeReport';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { makeTestImage } from '@/test/support/testImage';

import { FULL_REPORT } from './fullReport';

export const REPORT_ID = 'crash';

/** Stores the full report with these changes, and a photo for each caption, which is its payload too. */
export async function storeReport(app, changes = {}, captions = []) {
  const now = app.device.clock.now();
  const photos = [];
  for (const caption of captions) {
    const picked = await app.controls.pickedImage(makeTestImage({ payload: caption }));
    photos.push({ ...(await sealImage(app, picked, { printCopy: true })), caption });
  }
  await app.vault.write(async (sql) => {
    await insertReport(sql, REPORT_ID, {}, now);
    await saveChanges(sql, REPORT_ID, { changed: contentRows({ ...FULL_REPORT, ...changes }), removed: [] }, now);
    await setImages(sql, 'reportId', REPORT_ID, photos);
  });
  return photos;
}

export async function printReport(app, language = 'system') {
  const localizer = createLocalizer(app.device.locale(), language);
  const document = await composeReport(app, localizer, REPORT_ID);
  const file = await printPdf(app.device, localizer, document, new AbortController().signal);
  const { html } = app.controls.printed().at(-1);
  const text = html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
  return { document, file, html, text };
}
