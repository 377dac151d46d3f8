import fc from 'fast-check';

import { pageHtml } from '@/src/features/pdf/application/pageHtml';
import { columns, fact, flowingSection, paragraph, section, typed } from '@/src/features/pdf/domain/blocks';
import { pdfFileName } from '@/src/features/pdf/domain/fileName';
import { galleryRows } from '@/src/features/pdf/domain/gallery';
import { cssString, html } from '@/src/features/pdf/domain/html';

const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
const always = (arbitrary, check) => fc.assert(fc.property(arbitrary, check), { seed: 7 });

test('text comes out of the tag unchanged in meaning, and without a character of markup', () => {
  always(anyText, (text) => {
    const source = String(html`${text}`);
    expect(source).not.toMatch(/[<>"']|&(?!#\d+;)/);
    expect(source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
  });
});

test('the tag nests and joins lists, and prints zero but no other blank', () => {
  expect(String(html`<b>${[html`<i>${'<'}</i>`, 0, null, false, undefined, '']}</b>`)).toBe('<b><i>&#60;</i>0</b>');
});

test('text in a style is only escapes', () => {
  always(anyText, (text) => expect(String(cssString(text))).toMatch(/^"(\\[0-9a-f]+ )*"$/));
});

test('a blank leaves out its label and its section', () => {
  expect(section('Police', [columns([fact('Officer', typed(' \n '))])])).toBeNull();
  expect(flowingSection('Notes', [paragraph('')])).toBeNull();
});

test('the page forbids loading before any content, and has a page rule only when asked', () => {
  const document = { nameParts: [], title: '</title></style><script>', subtitle: '', body: null };
  const withRule = pageHtml(document, 'en', { width: 612, height: 792, margin: 44 });
  expect(withRule.slice(0, withRule.indexOf('<title>')).replaceAll('&#39;', "'")).toContain(
    "default-src 'none'; img-src data:; style-src 'unsafe-inline'",
  );
  expect(withRule).not.toMatch(/<script|<link|url\(|@import|@font-face/);
  expect(withRule).toMatch(/@page\s*{\s*margin: 44pt/);
  expect(pageHtml(document, 'en', null)).not.toContain('@page');
});

test.each([
  [['Accident report', '2027-01-07', 'KT-482'], 'Accident-report-2027-01-07-KT-482.pdf'],
  [['Bakım geçmişi', 'İĞ 34'], 'Bakim-gecmisi-IG-34.pdf'],
  [['Unfallbericht', '../TÜ/ß 1%20'], 'Unfallbericht-TU-ss-1-20.pdf'],
  [['Report', '京A·12345'], 'Report-A-12345.pdf'],
  [['سيارة', ''], 'Glovekeep.pdf'],
])('%j is named %s', (parts, name) => {
  expect(pdfFileName(parts)).toBe(name);
});

test('any words give a short ASCII name without spaces', () => {
  always(fc.array(anyText, { maxLength: 40, size: 'max' }), (parts) =>
    expect(pdfFileName(parts)).toMatch(/^[A-Za-z0-9][A-Za-z0-9-]{0,79}\.pdf$/),
  );
});

test('pictures of any shape keep their order, in rows no wider than the page', () => {
  const side = fc.integer({ min: 1, max: 1600 });
  always(fc.array(fc.record({ width: side, height: side }), { maxLength: 30, size: 'max' }), (sizes) => {
    const pictures = sizes.map((size, index) => ({ ...size, source: 'data:,', caption: `[${index}]` }));
    const rows = galleryRows(pictures, '').map(String);
    expect(rows.join('').match(/\[\d+\]/g) ?? []).toEqual(pictures.map((picture) => picture.caption));
    for (const row of rows) {
      const widths = [...row.matchAll(/width: ([\d.]+)%/g)].map(([, width]) => Number(width));
      expect(widths.reduce((sum, width) => sum + width)).toBeLessThan(100.1);
      expect(Math.min(...widths)).toBeGreaterThan(19);
    }
  });
});
