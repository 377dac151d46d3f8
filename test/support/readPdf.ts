/** What a PDF really holds. Page sizes are in points, and runs of white space count as one space. */
export async function readPdf(bytes: Uint8Array) {
  const { getDocument, OPS, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const runs = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    const { fnArray } = await page.getOperatorList();
    const { width, height } = page.getViewport({ scale: 1 });
    const imageCount = fnArray.filter((operation) => operation === OPS.paintImageXObject).length;
    pages.push({ text: runs.join('').replace(/\s+/g, ' ').trim(), imageCount, width, height });
  }
  await pdf.destroy();

  return {
    pages,
    text: pages.map((page) => page.text).join(' '),
    imageCount: pages.reduce((sum, page) => sum + page.imageCount, 0),
    bytes: Buffer.from(bytes),
    size: bytes.length,
  };
}
