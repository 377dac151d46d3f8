import type * as ZXing from 'zxing-wasm/reader';

import type { BarcodeScannerProps } from '@/src/infrastructure/device/views';

import { importPackage, packageUrl } from '../host';

type Subject = BarcodeScannerProps['subject'];

const FORMATS: Record<Subject, ZXing.ReaderOptions['formats']> = {
  license: ['PDF417'],
  vin: ['Code39', 'Code128', 'DataMatrix', 'QRCode'],
};

/** Left to itself, the library fetches its WebAssembly from a CDN. */
const overrides = { locateFile: (file: string) => packageUrl(`zxing-wasm/dist/reader/${file}`) };

/** Null where the picture holds no code of the subject's kinds. */
export async function readBarcode(picture: Blob, subject: Subject): Promise<string | null> {
  const zxing = await importPackage<typeof ZXing>('zxing-wasm/dist/es/reader/index.js');
  zxing.prepareZXingModule({ overrides });
  const codes = await zxing.readBarcodes(picture, { formats: FORMATS[subject], textMode: 'Plain' });
  return codes.find((code) => code.isValid)?.text ?? null;
}
