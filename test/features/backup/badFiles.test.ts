import { randomBytes } from 'node:crypto';

import { createRestoreFlow } from '@/src/features/backup/application/RestoreFlow';

import { makeTestImage } from '../../support/testImage';
import { openTestVault } from '../../support/testVault';
import { storePaperedVehicle } from '../../support/vaultRows';
import { backUp, edited, PASSPHRASE, restore, withoutKeyStretching } from './backupSteps';
import { openFullVault } from './fullVault';

withoutKeyStretching();

const PAGE = 4096;

let good;
beforeAll(async () => {
  good = await backUp(await openFullVault());
});

/** Gives the name of the problem, having checked that every file on the phone is as it was. */
async function refusal(bytes, options?) {
  const app = await openTestVault();
  await storePaperedVehicle(app, 'truck');
  const files = () => app.phone.files().map(({ name, bytes }) => [name, bytes.toString('base64')]);
  const before = files();
  const { problem } = await restore(app, bytes, options);
  expect(files()).toEqual(before);
  expect(await app.session.vault()).toBe(app.vault);
  return problem.key.replace('backup.problems.', '');
}

function flipped(at) {
  const bytes = Buffer.from(good);
  bytes[at] ^= 1;
  return bytes;
}

test.each([PASSPHRASE.toUpperCase(), `${PASSPHRASE}\0tail`, `x'${'00'.repeat(32)}'`, "'; --", ' '])(
  'the passphrase %j is wrong',
  async (passphrase) => {
    expect(await refusal(good, { passphrase })).toBe('wrongPassphrase');
  },
);

test('a second try with the right passphrase needs no second pick', async () => {
  const app = await openTestVault();
  const flow = createRestoreFlow(app);
  app.controls.queueFile('old.glovekeep', good);
  await flow.pick();
  await flow.open('not the right one');
  await flow.open(`${PASSPHRASE} `);
  expect(flow.state.get()).toMatchObject({ problem: null, contents: { rows: { vehicles: 1 } } });
});

test.each([
  ['empty', () => Buffer.alloc(0)],
  ['cut within a page', () => good.subarray(0, -1)],
  ['cut by its last page', () => good.subarray(0, -PAGE)],
  ['cut to its first page', () => good.subarray(0, PAGE)],
  ['longer by a page', () => Buffer.concat([good, Buffer.alloc(PAGE)])],
  ['zeroed at the end', () => Buffer.from(good).fill(0, good.length - PAGE)],
  [
    'out of order',
    () => Buffer.concat([good.subarray(0, -2 * PAGE), good.subarray(-PAGE), good.subarray(-2 * PAGE, -PAGE)]),
  ],
])('a backup that is %s is damaged', async (_, spoil) => {
  expect(await refusal(spoil())).toBe('damaged');
});

test('one flipped bit is noticed in any page', async () => {
  const app = await openTestVault();
  for (let page = 0; page < good.length / PAGE; page++) {
    const { contents, problem } = await restore(app, flipped(page * PAGE + ((page * 997) % PAGE)));
    // SQLCipher cannot tell a damaged first page from a wrong key, and that message names both.
    expect([page, contents, problem.key]).toEqual([
      page,
      null,
      `backup.problems.${page ? 'damaged' : 'wrongPassphrase'}`,
    ]);
  }
});

test.each([
  ['photo.jpg', () => makeTestImage(), 'notABackup'],
  ['notes.db', () => edited(Buffer.alloc(0), 'CREATE TABLE notes (text)'), 'notABackup'],
  ['disk.img', () => randomBytes(4 * PAGE), 'wrongPassphrase'],
])('%s is some other file', async (name, make, expected) => {
  expect(await refusal(make(), { name })).toBe(expected);
});

const withoutConstraints = (table) =>
  `CREATE TABLE loose AS SELECT * FROM ${table}; DROP TABLE ${table}; ALTER TABLE loose RENAME TO ${table};`;

test.each([
  ['text for a number', "UPDATE vehicles SET year = 'new'"],
  ['an endless number', 'UPDATE reports SET lat = 9e999'],
  ['bytes for text', "UPDATE vehicles SET plate = x'00'"],
  ['a flag of 2', 'UPDATE reports SET include_gps = 2'],
  ['an unknown choice', "UPDATE images SET mime_type = 'text/html'"],
  ['a day that does not exist', "UPDATE services SET date = '2026-02-30'"],
  ['an unreadable time', "UPDATE reports SET occurred_at = 'yesterday'"],
  ['a cost without currency', "UPDATE services SET currency = ''"],
  ['broken JSON', "UPDATE parties SET maneuvers = '['"],
  ['JSON of another shape', `UPDATE sketches SET drawing = '{"road":"junction","cars":[],"strokes":[[["<b>",1]]]}'`],
  ['a path for an id', "UPDATE images SET id = '../' || id; UPDATE backup_files SET image_id = '../' || image_id"],
  ['an image without owner', 'UPDATE images SET document_id = NULL'],
  ['a missing parent', 'DELETE FROM vehicles'],
  ['a missing value', `${withoutConstraints('vehicles')} UPDATE vehicles SET plate = NULL`],
  ['a repeated id', `${withoutConstraints('vehicles')} INSERT INTO vehicles SELECT * FROM vehicles`],
  ['a missing file', "DELETE FROM backup_files WHERE variant = 'print'"],
  ['text for a file', "UPDATE backup_files SET content = 'text'"],
  ['a missing table', 'DROP TABLE schedules'],
  ['a missing column', 'ALTER TABLE vehicles DROP COLUMN vin'],
  ['a view for a table', 'ALTER TABLE schedules RENAME TO kept; CREATE VIEW schedules AS SELECT rowid, * FROM kept'],
  ['a computed column', "ALTER TABLE vehicles DROP COLUMN vin; ALTER TABLE vehicles ADD COLUMN vin AS (upper('x'))"],
  ['no version', 'DELETE FROM backup_info'],
  ['version 0', 'UPDATE backup_info SET format_version = 0'],
])('a backup with %s is invalid', async (_, statements) => {
  expect(await refusal(edited(good, statements))).toBe('invalid');
});

test('a newer format is refused as such, whatever else has changed in it', async () => {
  const newer =
    'UPDATE backup_info SET format_version = 99; ALTER TABLE backup_info DROP COLUMN made_at; DROP TABLE backup_files';
  expect(await refusal(edited(good, newer))).toBe('tooNew');
});

describe('past the limits', () => {
  test.each([
    ['an image', 'UPDATE backup_files SET content = zeroblob(32000001) WHERE rowid = 1'],
    ['a record', 'UPDATE reports SET description = hex(zeroblob(2000001))'],
    [
      'the number of rows',
      'CREATE TABLE many AS WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT 0 FROM n LIMIT 2000000) SELECT i FROM n',
    ],
  ])('%s is refused', async (_, statements) => {
    expect(await refusal(edited(good, statements))).toBe('tooLarge');
  });

  test('a file is refused by its size alone', async () => {
    const app = await openTestVault();
    jest.spyOn(app.device.files, 'info').mockResolvedValue({ size: 5_000_000 * PAGE, modifiedAt: 0 });
    expect(await restore(app, good)).toMatchObject({ file: null, problem: { key: 'backup.problems.tooLarge' } });
  });
});
