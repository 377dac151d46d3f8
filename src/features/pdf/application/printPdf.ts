import type { Device } from '@/src/infrastructure/device/Device';
import type { PageSetup } from '@/src/infrastructure/device/media';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import type { Region } from '@/src/infrastructure/localization/region';
import { makeScratchFolder } from '@/src/infrastructure/vault/caches';
import { ProblemError } from '@/src/shared/problem';
import { createQueue, ignore } from '@/src/shared/queue';

import { pdfFileName } from '../domain/fileName';
import type { PdfDocument } from '../domain/PdfDocument';
import { pageHtml } from './pageHtml';

const PAGES: Record<Region['paper'], PageSetup> = {
  letter: { width: 612, height: 792, margin: 44 },
  a4: { width: 595, height: 842, margin: 44 },
};

export const PRINT_TIMEOUT_MS = 60_000;

export interface PdfFile {
  uri: string;
  name: string;
  size: number;
}

const enqueue = createQueue();

function printInTime({ printer, files }: Device, source: string, page: PageSetup): Promise<string> {
  return new Promise((resolve, reject) => {
    const printing = printer.print(source, page);
    const timer = setTimeout(() => {
      reject(new ProblemError('pdf.tookTooLong'));
      printing.then((late) => files.remove(late)).catch(ignore);
    }, PRINT_TIMEOUT_MS);
    printing.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** The file lasts until `closed` aborts. If that happens first, nothing is left and the result is null. */
export function printPdf(
  device: Device,
  { language, region }: Localizer,
  document: PdfDocument,
  closed: AbortSignal,
): Promise<PdfFile | null> {
  const { files, printer } = device;
  const plaintext: string[] = [];
  const discard = () => Promise.all(plaintext.map((uri) => files.remove(uri).catch(ignore)));

  async function print(): Promise<PdfFile> {
    const page = PAGES[region.paper];
    const printed = await printInTime(
      device,
      pageHtml(document, language, printer.needsCssMargins ? page : null),
      page,
    );
    plaintext.push(printed);
    const folder = await makeScratchFolder(device);
    plaintext.push(folder);
    const name = pdfFileName(document.nameParts);
    const uri = `${folder}/${name}`;
    await files.move(printed, uri);
    const size = (await files.info(uri))?.size;
    if (!size) throw new ProblemError('pdf.printFailed');
    return { uri, name, size };
  }

  return enqueue(async () => {
    let kept: PdfFile | null = null;
    try {
      const file = closed.aborted ? null : await print();
      kept = closed.aborted ? null : file;
      return kept;
    } finally {
      if (kept) closed.addEventListener('abort', discard);
      else await discard();
    }
  });
}
