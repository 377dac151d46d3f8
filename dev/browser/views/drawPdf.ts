import type * as PdfJs from 'pdfjs-dist';

import { importPackage, packageUrl } from '../host';
import { files } from '../storage';

/** Twice the CSS width on a phone: Chromium's canvas scaling aliases text at higher ratios. */
const PAGE_PIXELS = 740 * devicePixelRatio;

/** Draws the pages one by one, until `signal` aborts. Rejects a damaged or locked file. */
export async function drawPdf(uri: string, signal: AbortSignal, onPage: (page: HTMLCanvasElement) => void) {
  const [pdfJs, data] = await Promise.all([
    importPackage<typeof PdfJs>('pdfjs-dist/build/pdf.min.mjs'),
    files.read(uri),
  ]);
  pdfJs.GlobalWorkerOptions.workerSrc = packageUrl('pdfjs-dist/build/pdf.worker.min.mjs');
  const loading = pdfJs.getDocument({
    data,
    isEvalSupported: false,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
    cMapUrl: packageUrl('pdfjs-dist/cmaps/'),
    standardFontDataUrl: packageUrl('pdfjs-dist/standard_fonts/'),
  });
  try {
    const pdf = await loading.promise;
    for (let number = 1; number <= pdf.numPages && !signal.aborted; number++) {
      const page = await pdf.getPage(number);
      const viewport = page.getViewport({ scale: PAGE_PIXELS / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
      if (!signal.aborted) onPage(canvas);
    }
  } finally {
    await loading.destroy();
  }
}
