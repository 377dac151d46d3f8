import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { insertReport } from '@/src/features/accidents/data/reportRepository';
import { detailsSchema } from '@/src/features/accidents/domain/Report';
import { fileNames, holdsAny } from '@/test/faults/leaks';
import { openTestVault } from '@/test/support/testVault';

import { FULL_REPORT, party } from './fullReport';
import { printReport, REPORT_ID, storeReport } from './storeReport';

async function printed(changes = {}, captions = [], language = 'en') {
  const app = await openTestVault();
  await storeReport(app, changes, captions);
  return printReport(app, language);
}

test('markup typed into any field prints literally, and nothing can be loaded', async () => {
  expect(Object.keys(FULL_REPORT)).toEqual(expect.arrayContaining(Object.keys(detailsSchema.shape)));
  const entries = [];
  const markup = (name) => entries[entries.push(`<b>&"'${name}${entries.length}</b><img src=x>&amp;%{day}`) - 1];
  const isTyped = (name, value) =>
    typeof value === 'string' && value && !/^(id|occurredAt|involvement)$|ondition$/.test(name);
  const marked = (record) =>
    Object.fromEntries(
      Object.entries(record).map(([name, value]) => [name, isTyped(name, value) ? markup(name) : value]),
    );
  const people = ['drivers', 'witnesses', 'passengers'].map((list) => [list, FULL_REPORT[list].map(marked)]);

  const { html, text } = await printed({ ...marked(FULL_REPORT), ...Object.fromEntries(people) }, [markup('caption')]);
  expect(entries.length).toBeGreaterThan(35);
  expect(entries.filter((entry) => !text.includes(entry))).toEqual([]);
  expect(html).not.toContain('<b>');
  expect(html.match(/<[^>]*\b(src|href)=.{6}/g)).toEqual(['<img src="data:']);
});

test.each([
  ['includeGps', ['45.523', '122.676', 'GPS']],
  ['includeWitnesses', ['Witnesses', '王秀英', '555-0163', 'standing still']],
  ['includeMyIdentity', ['Alder Lane', 'D4410982']],
  ['includePhotos', ['Photos', '<img', 'Crumpled tailgate']],
])('with %s off, that part is absent from the file', async (toggle, parts) => {
  const partsIn = ({ html }) => parts.filter((part) => html.includes(part));
  expect(partsIn(await printed({}, ['Crumpled tailgate']))).toEqual(parts);
  expect(partsIn(await printed({ [toggle]: false }, ['Crumpled tailgate']))).toEqual([]);
});

test('a report with only a time prints the clock and offset of the scene, and no empty label', async () => {
  const app = await openTestVault();
  const occurredAt = '2026-03-01T23:50:00+05:30';
  await app.vault.write((sql) => insertReport(sql, REPORT_ID, { occurredAt }, app.device.clock.now()));
  const { text, file } = await printReport(app);
  expect(text).toBe(
    'Accident report March 1, 2026 Glovekeep When March 1, 2026 11:50 PM (UTC+05:30) This is a personal summary, ' +
      'not an insurance claim or a police report. It assigns no fault. Prepared on March 10, 2026.',
  );
  expect(file.name).toBe('Accident-report-2026-03-01.pdf');
});

test('without a time there is no PDF', async () => {
  await expect(printed({ occurredAt: null })).rejects.toMatchObject({ key: 'report.needsTime' });
});

test('an unanswered question is left out, "No" is printed, and an injured person always means "Yes"', async () => {
  const answering = (answer) => printed({ anyoneHurt: answer, policeAttended: answer, passengers: [] });
  expect((await answering(null)).text).not.toMatch(/anyone hurt|Police attended/);
  expect((await answering(false)).text).toMatch(/Was anyone hurt\? No .* Police attended No/);
  expect((await printed({ anyoneHurt: false })).text).toContain('Was anyone hurt? Yes');
});

test('empty people are left out, half-known ones stay, and vehicles keep their letters', async () => {
  const { text } = await printed({
    drivers: [party('empty'), party('gone', { leftScene: true })],
    witnesses: [party('silent'), party('caller', { phone: '555-0100' })],
    passengers: [party('nobody')],
  });
  expect(text).toContain('C Other driver Unknown, left the scene');
  expect(text.match(/Other driver/g)).toHaveLength(1);
  expect(text).toMatch(/Witnesses 555-0100$/);
  expect(text).not.toContain('Passengers');
});

test('a position on the equator is printed', async () => {
  expect((await printed({ address: '', lat: 0, lng: 0 })).text).toContain('Where GPS 0.00000, 0.00000');
});

test('a damaged photo is pointed out in its place, and a lost print copy gives way to the full picture', async () => {
  const app = await openTestVault();
  const [first, second] = await storeReport(app, {}, ['From the north', 'From the south', 'From the east']);
  const filesNamed = (part) =>
    fileNames(app.phone.folder).flatMap((name) => (name.includes(part) ? path.join(app.phone.folder, name) : []));
  filesNamed(`${first.id}.print`).forEach((file) => rmSync(file));
  filesNamed(second.id).forEach((file) => writeFileSync(file, Buffer.alloc(64)));

  const { document, html, text } = await printReport(app);
  expect(document.damagedPhotos).toEqual([2]);
  expect(text).toContain('This photo is damaged and can’t be shown. Photo 2 · Scene From the south');
  const images = html.match(/<img[^>]*>/g);
  expect(images.map((image) => holdsAny(image, ['From the north']))).toEqual([true, false]);
});

test.each([
  ['de', 'Unfallbericht-2027-01-07-KT-482.pdf', '7. Januar 2027'],
  ['es', 'Informe-de-accidente-2027-01-07-KT-482.pdf', '7 de enero de 2027'],
  ['tr', 'Kaza-raporu-2027-01-07-KT-482.pdf', '7 Ocak 2027'],
])('in %s the name, dates and headings are translated', async (language, name, day) => {
  const { file, html, text } = await printed({}, ['Tailgate'], language);
  expect(file.name).toBe(name);
  expect(html).toContain(`<html lang="${language}">`);
  expect(text).toContain(day);
  expect(text).not.toMatch(/missing|%\{|Witnesses|Photo|summary|vehicle/);
});
