import { existsSync, readFileSync } from 'node:fs';

import { makePlainCopy } from '@/src/features/images/application/plainCopy';
import { trim, turn, UNTOUCHED } from '@/src/features/images/domain/tidying';
import { removeFilesWithoutRow } from '@/src/infrastructure/vault/fileCleanup';
import { leakingFiles, MARK } from '@/test/faults/leaks';
import { filesUnder } from '@/test/support/filesUnder';
import { makeTestImage } from '@/test/support/testImage';
import { openTestVault } from '@/test/support/testVault';

import { FREE, slotField } from './slotField';

const PDF = `%PDF-1.7\n${MARK}`;
const photo = (width, height = 100) => makeTestImage({ width, height, payload: MARK });

let app;
let field;
beforeEach(async () => {
  app = await openTestVault();
  field = slotField(app);
});

const widths = () => field.images().map(({ width }) => width);
const leaks = () => leakingFiles(app.phone.folder);

function addPhotos(slot, ...photos) {
  app.controls.queueImages(...photos);
  return field.add('gallery', slot);
}

function addPdf(content) {
  app.controls.queueFile('card.pdf', content);
  return field.add('pdf', FREE);
}

test('the front comes first whichever is added first, and replacing keeps the side', async () => {
  await addPhotos({ side: 'back' }, photo(2));
  await addPhotos({ side: 'front' }, photo(1));
  await addPhotos({ side: 'front', image: field.images()[0] }, photo(3));
  expect(field.images()).toMatchObject([
    { side: 'front', width: 3 },
    { side: 'back', width: 2 },
  ]);
});

test('pictures beyond the free slots are left out with a message', async () => {
  await addPhotos(FREE, photo(1));
  await addPhotos(FREE, ...[2, 3, 4, 5, 6].map((width) => photo(width)));
  expect(widths()).toEqual([1, 2, 3, 4]);
  expect(field.state.get()).toEqual({ problem: { key: 'images.noRoom', values: { count: 2 } } });
  expect(leaks()).toEqual([]);
});

test('a file that is no image costs neither the others nor the one it was to replace', async () => {
  await addPhotos(FREE, photo(1), Buffer.from(MARK), photo(2));
  await addPhotos({ side: null, image: field.images()[0] }, Buffer.from(MARK));
  expect(widths()).toEqual([1, 2]);
  expect(field.state.get()).toEqual({ problem: { key: 'problems.notAnImage' } });
  expect(leaks()).toEqual([]);
});

test('with the camera denied the gallery still works, and canceling changes nothing', async () => {
  app.controls.refuseWhenAsked('camera');
  await field.add('camera', FREE);
  expect(field.state.get().problem.key).toBe('problems.cameraDenied');
  expect(await field.add('gallery', FREE)).toBe(false);
  await addPhotos(FREE, photo(1));
  expect([widths(), field.state.get()]).toEqual([[1], {}]);
});

test('a photo taken while the app locks arrives after the next unlock', async () => {
  await app.session.close();
  app.controls.queueImages(photo(1));
  const adding = field.add('camera', FREE);
  await new Promise((resolve) => field.state.subscribe(resolve));
  expect(field.state.get()).toEqual({ progress: { number: 1, total: 1 } });

  await app.session.open();
  await adding;
  expect([widths(), leaks()]).toEqual([[1], []]);
});

test('a crop is cut from the picked pixels, can be undone, and leaves no file behind the form', async () => {
  await addPhotos(FREE, photo(4000, 3000));
  const [untouched] = field.images();

  await field.tidy(untouched, turn(trim(trim(UNTOUCHED, 'left', 0.5), 'top', 0.5)));
  expect(field.images()).toMatchObject([{ width: 1200, height: 1600 }]);
  await field.tidy(field.images()[0], UNTOUCHED);
  expect(field.images()).toEqual([untouched]);
  expect(leaks()).toEqual([]);

  await removeFilesWithoutRow(app.vault, [...field.unsaved]);
  expect(filesUnder(app.phone.folder).filter(({ name }) => name.includes('/files/'))).toEqual([]);
});

test('a picture from an earlier day is turned from its stored copy', async () => {
  await addPhotos(FREE, photo(4000, 3000));
  const later = slotField(app, field.images());
  await later.tidy(later.images()[0], turn(UNTOUCHED));
  expect(later.images()).toMatchObject([{ width: 1200, height: 1600 }]);
});

test('a PDF is encrypted at once, and joins the form only when confirmed', async () => {
  await addPdf(PDF);
  expect([field.images(), leaks()]).toEqual([[], []]);
  field.dismiss();
  await addPdf(PDF);
  field.confirmPdf();
  field.confirmPdf();
  expect(field.images()).toMatchObject([{ mimeType: 'application/pdf', byteSize: PDF.length }]);
});

test.each([
  ['images.pdf.notAPdf', () => MARK],
  ['images.pdf.tooLarge', () => Buffer.alloc(25_000_001, PDF)],
])('%s is refused', async (key, content) => {
  await addPdf(content());
  expect(field.state.get()).toEqual({ problem: expect.objectContaining({ key }) });
  expect(leaks()).toEqual([]);
});

test('a PDF’s decrypted copy goes on closing, and on locking', async () => {
  await addPdf(PDF);
  const { pdf } = field.state.get().unconfirmed;
  const [closed, leftOpen] = [await makePlainCopy(app, pdf), await makePlainCopy(app, pdf)];

  await closed.remove();
  expect(existsSync(app.phone.pathOf(closed.uri))).toBe(false);
  expect(readFileSync(app.phone.pathOf(leftOpen.uri), 'utf8')).toBe(PDF);
  await app.session.close();
  expect(leaks()).toEqual([]);
});
