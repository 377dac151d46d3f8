import { copyFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readDataUri } from '@/src/features/images/application/imageCache';
import { sealImage } from '@/src/features/images/application/sealImage';
import { toProblem } from '@/src/shared/problem';
import { leakingFiles, MARK } from '@/test/faults/leaks';
import { filesUnder } from '@/test/support/filesUnder';
import { JPEG_SIGNATURE, makeTestImage, readTestImage } from '@/test/support/testImage';
import { openTestVault } from '@/test/support/testVault';

let app;
beforeEach(async () => {
  app = await openTestVault();
});

const pick = (image?) => app.controls.pickedImage(makeTestImage({ payload: MARK, ...image }));
const seal = async (image?, options?) => sealImage(app, await pick(image), options);
const imageFiles = () =>
  filesUnder(app.phone.folder)
    .map(({ name }) => name)
    .filter((name) => /^cache\/|\/files\//.test(name));

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [1600, 900, 1600, 900],
  [640, 400, 640, 400],
])('%i×%i is stored as %i×%i', async (pickedWidth, pickedHeight, width, height) => {
  const image = await seal({ width: pickedWidth, height: pickedHeight });
  const thumbnail = readTestImage(await app.vault.files.read(image.id, 'thumb'));

  expect(image).toMatchObject({ width, height, mimeType: 'image/jpeg' });
  expect(readTestImage(await app.vault.files.read(image.id, 'full'))).toMatchObject({ width, height });
  expect(Math.max(thumbnail.width, thumbnail.height)).toBe(400);
  expect(leakingFiles(app.phone.folder, [MARK, JPEG_SIGNATURE])).toEqual([]);
  expect(app.controls.unreleasedBitmaps()).toBe(0);
});

test('a PNG stays a PNG', async () => {
  expect(await readDataUri(app.vault, await seal({ format: 'png' }), 'full')).toMatch(/^data:image\/png;base64,iVBOR/);
});

test.each([
  ['whose size the picker gave', {}],
  ['whose size the picker could not read', { width: 0, height: 0 }],
])('a 200 MP photo %s is never decoded at full size', async (_, reported) => {
  const clearCaches = jest.spyOn(app.device.imageEditor, 'clearCaches');
  const image = await sealImage(app, { ...(await pick({ width: 16_320, height: 12_240 })), ...reported });

  expect(image).toMatchObject({ width: 1600, height: 1200 });
  expect(app.controls.decodedSizes()).toEqual([{ width: 3200, height: 2400 }]);
  expect(clearCaches).toHaveBeenCalled();
});

test('too many pixels or bytes are refused before decoding, and the limits are named', async () => {
  const heavy = await pick();
  truncateSync(app.phone.pathOf(heavy.uri), 150_000_001);
  const tooLarge = { key: 'problems.imageTooLarge', values: { megabytes: 150, megapixels: 300 } };

  await expect(sealImage(app, heavy)).rejects.toMatchObject(tooLarge);
  await expect(seal({ width: 20_000, height: 15_001 })).rejects.toMatchObject(tooLarge);
  expect(app.controls.decodedSizes()).toEqual([]);
  expect(imageFiles()).toEqual([]);
});

test('a file that is no image is refused and leaves nothing', async () => {
  const picked = await app.controls.pickedImage(Buffer.from('Only text'));
  await expect(sealImage(app, picked)).rejects.toMatchObject({ key: 'problems.notAnImage' });
  expect(imageFiles()).toEqual([]);
});

test('a photo that is kept through a full disk can be stored once there is room', async () => {
  const picked = await pick();
  app.controls.setStorageFull(true);
  expect(await sealImage(app, picked, { keepPicked: true }).catch(toProblem)).toEqual({ key: 'problems.storageFull' });
  expect(app.controls.unreleasedBitmaps()).toBe(0);

  app.controls.setStorageFull(false);
  await sealImage(app, picked);
  expect(imageFiles().filter((name) => name.includes('/files/'))).toHaveLength(2);
  expect(leakingFiles(app.phone.folder)).toEqual([]);
});

test.each([
  [
    'flipped',
    (file) =>
      writeFileSync(
        file,
        readFileSync(file).map((byte, at) => (at === 40 ? byte ^ 1 : byte)),
      ),
  ],
  ['cut', (file) => truncateSync(file, 40)],
  ['emptied', (file) => truncateSync(file, 0)],
  ['swapped', (file, other) => copyFileSync(other, file)],
  ['swapped with its thumbnail', (file) => copyFileSync(file.replace(/full$/, 'thumb'), file)],
])('a file that was %s is one damaged image', async (_, damage) => {
  const [broken, whole] = [await seal(), await seal()];
  const fileOf = ({ id }) =>
    path.join(
      app.phone.folder,
      imageFiles().find((name) => name.endsWith(`${id}.full`)),
    );
  damage(fileOf(broken), fileOf(whole));

  await expect(readDataUri(app.vault, broken, 'full')).rejects.toBeDefined();
  expect(await readDataUri(app.vault, whole, 'full')).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});
