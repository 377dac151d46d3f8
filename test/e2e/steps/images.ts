import { expect, type Locator, type Page } from '@playwright/test';

import type { BrowserPhone } from '@/test/support/e2e';

import { getButton, pressButtons } from './controls';

/** Fills a slot, such as "Add front", from the gallery and waits until the pictures are in the form. */
export async function addImages(phone: BrowserPhone, slot: string, files?) {
  const chosen = files ?? (await phone.makePhoto());
  await pressButtons(phone.page, slot);
  await phone.chooseFiles('Gallery', chosen);
  await expect(phone.page.getByRole('dialog')).toBeHidden({ timeout: 45_000 });
}

/** Ends on the PDF's confirmation, or on a refusal. */
export async function choosePdf(phone: BrowserPhone, file = pdfCard()) {
  await pressButtons(phone.page, 'Add image');
  await phone.chooseFiles(getButton(phone.page, 'PDF file'), file);
}

export const pdfFile = (content: string | Buffer) => ({
  name: 'card.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(content),
});

export function pdfCard({ locked = false } = {}) {
  const page = 'BT /F1 20 Tf 24 100 Td (SPECIMEN INSURANCE CARD) Tj ET';
  const hash = `<${'ab'.repeat(32)}>`;
  return pdfFile(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 340 214]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>> endobj
4 0 obj <</Length ${page.length}>> stream
${page}
endstream endobj
5 0 obj <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> endobj
6 0 obj <</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>> endobj
trailer <</Root 1 0 R/ID[${hash}${hash}]${locked ? '/Encrypt 6 0 R' : ''}>>
%%EOF`);
}

/** The size of a shown picture, and which of its corners is the red one of `makePhoto`. */
export const pixelsOf = (picture: Locator) =>
  picture.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(100, 100).getContext('2d');
    context.drawImage(image, 0, 0, 100, 100);
    const corners = { topLeft: [2, 2], topRight: [97, 2], bottomLeft: [2, 97], bottomRight: [97, 97] };
    const red = Object.keys(corners).find((corner) => {
      const [redness, greenness] = context.getImageData(...corners[corner], 1, 1).data;
      return redness > 220 && greenness < 40;
    });
    return { width: image.naturalWidth, height: image.naturalHeight, red };
  });

/** Moves each finger in a straight line, given as [fromX, fromY, toX, toY]. */
export async function slideFingers(page: Page, ...fingers: number[][]) {
  const STEPS = 8;
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + ((toX - x) * step) / STEPS,
      y: y + ((toY - y) * step) / STEPS,
    }));
    await browser.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}
