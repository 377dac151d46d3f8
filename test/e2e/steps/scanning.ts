import { readFileSync } from 'node:fs';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { licensePayload } from '@/test/features/scanning/specimen';
import type { BrowserPhone } from '@/test/support/e2e';

// Left to itself, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) } });

/** Shows the open scanner a picture of a real barcode. */
export async function holdUp(phone: BrowserPhone, format: 'PDF417' | 'Code39' | 'QRCode', text: string) {
  const { image } = await writeBarcode(text, { format, scale: 3 });
  const buffer = Buffer.from(await image.arrayBuffer());
  await phone.chooseFiles('Hold up a picture', { name: 'barcode.png', mimeType: 'image/png', buffer });
}

/** Scans and confirms ROBIN LEE SPECIMEN's license, W5550172. */
export async function scanLicense(phone: BrowserPhone) {
  await phone.page.getByRole('button', { name: 'Scan barcode' }).click();
  await holdUp(phone, 'PDF417', licensePayload());
  await phone.page.getByRole('button', { name: 'Use these details' }).click();
}
