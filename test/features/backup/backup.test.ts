import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { createBackupFlow } from '@/src/features/backup/application/BackupFlow';
import { readSettings } from '@/src/features/settings/data/settingsRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { vaultFolder } from '@/src/infrastructure/vault/vaultFolders';

import { openTestVault } from '../../support/testVault';
import { vaultState } from '../../support/vaultState';
import {
  backUp,
  cachedFiles,
  onceAt,
  PASSPHRASE,
  restore,
  rowsIn,
  savedFiles,
  tryBackup,
  withoutKeyStretching,
} from './backupSteps';
import { openFullVault } from './fullVault';

withoutKeyStretching();

const lastBackupAt = async ({ session }) => (await (await session.vault()).read(readSettings)).lastBackupAt;

function flipByte(file, at) {
  const bytes = readFileSync(file);
  bytes[at < 0 ? bytes.length + at : at] ^= 1;
  writeFileSync(file, bytes);
}

async function madeBackup() {
  const app = await openFullVault();
  const flow = createBackupFlow(app);
  await flow.make(PASSPHRASE);
  return { ...app, flow };
}

test('only a saved copy counts: not a made file, a shared one or a canceled picker', async () => {
  const { flow, ...app } = await madeBackup();
  await flow.share('Backup');
  await flow.save();
  expect(flow.state.get()).toMatchObject({ shared: true, saved: false, problem: null });
  expect(await lastBackupAt(app)).toBeNull();

  app.controls.queueFolder();
  app.controls.queueFolder();
  await Promise.all([flow.save(), flow.save()]);
  expect(await lastBackupAt(app)).toBe(app.device.clock.now().toISOString());
  const [shared] = app.controls.shared();
  expect(shared.name).toBe('Glovekeep-2026-03-10.glovekeep');
  expect(savedFiles(app).map(({ bytes }) => bytes.equals(shared.bytes))).toEqual([true]);
});

test('progress rises to the end, and the file is offered only after its check', async () => {
  const flow = createBackupFlow(await openFullVault());
  const seen = [];
  flow.state.subscribe(() => seen.push(flow.state.get()));
  await flow.make(PASSPHRASE);
  const percents = seen.flatMap(({ progress }) => progress?.percent ?? []);
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect([percents[0], percents.at(-1), percents.length > 3]).toEqual([0, 100, true]);
  expect(seen.findLast(({ file }) => !file).progress).toEqual({ stage: 'checking' });
});

test('a file that went bad on the disk is not offered', async () => {
  const app = await openFullVault();
  const flow = createBackupFlow(app);
  onceAt(
    flow,
    ({ stage }) => stage === 'checking',
    () => flipByte(`${app.phone.folder}/${cachedFiles(app)[0].name}`, -100),
  );
  await flow.make(PASSPHRASE);
  expect(flow.state.get()).toMatchObject({ file: null, problem: { key: 'backup.problems.notVerified' } });
  expect(cachedFiles(app)).toEqual([]);
});

test('no file is offered that a restore would refuse', async () => {
  const app = await openFullVault();
  await app.vault.write((sql) => sql.update(vehicles).set({ unit: 'furlong' }));
  expect(await tryBackup(app)).toMatchObject({ file: null, problem: { key: 'backup.problems.notVerified' } });
});

test('a deletion during the backup does not tear it', async () => {
  const app = await openFullVault();
  const flow = createBackupFlow(app);
  const deletion = onceAt(
    flow,
    ({ percent }) => percent > 0,
    () => app.vault.write((sql) => sql.delete(vehicles)),
  );
  await flow.make(PASSPHRASE);
  await deletion;
  expect(flow.state.get().file.contents).toMatchObject({ rows: { vehicles: 1, images: 3 }, damagedImages: 0 });
  expect((await vaultState(app.vault)).tables.images).toHaveLength(1);
});

test.each([
  ['altered', (file) => flipByte(file, 20)],
  ['missing', (file) => rmSync(file)],
])('an image that is %s in the vault is pointed out, and the rest is kept', async (_, damage) => {
  const app = await openFullVault();
  damage(app.phone.pathOf(`${vaultFolder(app.device, app.vault.id)}/files/${app.card.id}.full`));
  expect(await tryBackup(app)).toMatchObject({ saved: true, file: { contents: { damagedImages: 1 } } });
  const [{ bytes }] = savedFiles(app);
  expect(rowsIn(bytes, 'SELECT image_id, variant FROM backup_files WHERE content IS NULL')).toEqual([
    { image_id: app.card.id, variant: 'full' },
  ]);

  const other = await openTestVault();
  expect(await restore(other, bytes)).toMatchObject({ restored: true, contents: { damagedImages: 1 } });
  expect(rowsIn(await backUp(other), 'SELECT count(content) AS whole FROM backup_files')).toEqual([{ whole: 5 }]);
});

describe('a copy that fails its check', () => {
  function spoilNextCopy({ device, phone, controls }, spoil) {
    const { copyIntoFolder } = device.filePicker;
    jest.spyOn(device.filePicker, 'copyIntoFolder').mockImplementationOnce(async (...args) => {
      const uri = await copyIntoFolder(...args);
      spoil(phone.pathOf(uri));
      return uri;
    });
    controls.queueFolder();
  }

  test.each([
    ['one flipped bit', (file) => flipByte(file, 30_000)],
    ['a flipped salt', (file) => flipByte(file, 3)],
    ['its last page missing', (file) => writeFileSync(file, readFileSync(file).subarray(0, -4096))],
  ])('with %s is removed, spares an earlier backup, and can be saved again', async (_, spoil) => {
    const { flow, ...app } = await madeBackup();
    const earlier = 'file:///storage/Downloads/Glovekeep-2026-03-10.glovekeep';
    await app.device.files.makeFolder('file:///storage/Downloads');
    await app.device.files.write(earlier, Buffer.from('earlier'));
    spoilNextCopy(app, spoil);
    await flow.save();
    expect(flow.state.get()).toMatchObject({ saved: false, problem: { key: 'backup.problems.notSaved' } });
    expect(savedFiles(app).map(({ bytes }) => String(bytes))).toEqual(['earlier']);
    expect(await lastBackupAt(app)).toBeNull();

    app.controls.queueFolder();
    await flow.save();
    expect(flow.state.get()).toMatchObject({ saved: true, problem: null });
    expect(savedFiles(app)).toHaveLength(2);
  });

  test('and cannot be removed is named as bad', async () => {
    const { flow, ...app } = await madeBackup();
    const { remove } = app.device.files;
    app.device.files.remove = (uri) => (uri.includes('/storage/') ? Promise.reject(new Error('Denied')) : remove(uri));
    spoilNextCopy(app, (file) => flipByte(file, 30_000));
    await flow.save();
    expect(flow.state.get()).toMatchObject({ saved: false, problem: { key: 'backup.problems.badCopyLeft' } });
  });
});

test('full storage is named at each step, and a retry works once there is room', async () => {
  const app = await openFullVault();
  const flow = createBackupFlow(app);
  async function problemsOf(step) {
    const keys = [];
    for (const full of [true, false]) {
      app.controls.setStorageFull(full);
      app.controls.queueFolder();
      await step();
      keys.push(flow.state.get().problem?.key);
    }
    return keys;
  }
  expect(await problemsOf(() => flow.make(PASSPHRASE))).toEqual(['problems.storageFull', undefined]);
  expect(await problemsOf(() => flow.share('Backup'))).toEqual(['problems.storageFull', undefined]);
  expect(await problemsOf(flow.save)).toEqual(['backup.problems.noRoom', undefined]);
  expect(savedFiles(app)).toHaveLength(1);
});
