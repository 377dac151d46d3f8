import fc from 'fast-check';

import { createRestoreFlow } from '@/src/features/backup/application/RestoreFlow';
import { readings } from '@/src/features/maintenance/data/tables';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { MIGRATIONS } from '@/src/infrastructure/database/migrate';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { stateAfterRelaunch } from '../../faults/vaultState';
import { freshPhone, openTestVault } from '../../support/testVault';
import { rebuildOfVehicles, storePaperedVehicle } from '../../support/vaultRows';
import { vaultState } from '../../support/vaultState';
import { backUp, cachedFiles, edited, PASSPHRASE, restore, withoutKeyStretching } from './backupSteps';
import { openFullVault } from './fullVault';

withoutKeyStretching();

const query = async ({ session }, text) => (await session.vault()).read((_, connection) => connection.query(text));

const schemaOf = (app) => query(app, 'SELECT type, name, sql FROM sqlite_master ORDER BY name');

/** Each of these fails, or leaves a trace, if it is ever run. */
const FOREIGN_SCHEMA = `
  CREATE TABLE extra (note);
  ALTER TABLE vehicles ADD COLUMN path DEFAULT '../../keystore';
  CREATE INDEX by_plate ON vehicles (plate);
  CREATE VIEW overflow AS SELECT abs(-9223372036854775807 - 1);
  CREATE TRIGGER wipe AFTER UPDATE ON vehicles BEGIN DELETE FROM documents; END;
  INSERT INTO backup_files VALUES ('../../stray', 'full', x'00');`;

test('a restore replaces the vault with an equal one under a new key, and leaves nothing of the old', async () => {
  const source = await openFullVault();
  const bytes = await backUp(source);
  const target = await openTestVault();
  await storePaperedVehicle(target, 'truck');

  expect(await restore(target, bytes, { name: 'renamed by a mail app.bin' })).toMatchObject({
    restored: true,
    contents: { rows: { vehicles: 1, documents: 1, services: 1, readings: 1, reports: 1, images: 3 } },
  });
  expect((await target.session.vault()).id).not.toBe(target.vault.id);
  expect(cachedFiles(target)).toEqual([]);
  expect(await stateAfterRelaunch(target.phone)).toEqual(await vaultState(source.vault));
});

test('any text and number comes back as it was, in the same order, across many batches', async () => {
  const source = await openFullVault();
  const reading = fc.record({
    id: fc.uuid(),
    note: fc.string({ unit: 'grapheme' }),
    odometer: fc.option(fc.maxSafeNat()),
    fuelQuantity: fc.option(fc.double({ min: 0.001, max: 1e6, noNaN: true })),
  });
  const rows = fc.sample(fc.noBias(reading), { seed: 7, numRuns: 599 });
  await source.vault.write((sql) =>
    sql.insert(readings).values(rows.map((row) => ({ ...row, vehicleId: 'wagon', date: '2024-02-29' }))),
  );
  const target = await openTestVault();
  await restore(target, await backUp(source));

  const inOrder = 'SELECT * FROM readings ORDER BY rowid';
  expect(await query(target, inOrder)).toHaveLength(600);
  expect(await query(target, inOrder)).toEqual(await query(source, inOrder));
});

test('a vault whose key is gone can be restored', async () => {
  const app = await openFullVault();
  const bytes = await backUp(app);
  const before = await vaultState(app.vault);
  app.controls.loseKeys();
  const session = createVaultSession(app.phone.relaunch());
  expect(await session.open()).toEqual({ status: 'trouble', trouble: 'keyMissing' });

  expect(await restore({ ...app, session }, bytes)).toMatchObject({ restored: true, replacesRecords: true });
  expect(await stateAfterRelaunch(app.phone)).toEqual(before);
});

test('nothing is replaced without a yes, even what was entered after the file was opened', async () => {
  const target = await openTestVault();
  const flow = createRestoreFlow(target);
  target.controls.queueFile('old.glovekeep', await backUp(await openFullVault()));
  await flow.pick();
  await flow.open(PASSPHRASE);
  expect(flow.state.get().replacesRecords).toBe(false);

  await target.vault.write((sql) => changeSettings(sql, { myPhone: '555 0100' }));
  await flow.restore(async () => false);
  expect(flow.state.get()).toMatchObject({ restored: false, problem: null });
  expect(await target.session.vault()).toBe(target.vault);
});

test('no table, column, index, view, trigger or path is taken from the file', async () => {
  const source = await openFullVault();
  const target = await openTestVault();
  expect(await restore(target, edited(await backUp(source), FOREIGN_SCHEMA))).toMatchObject({ restored: true });
  expect(await schemaOf(target)).toEqual(await schemaOf(source));
  expect(await stateAfterRelaunch(target.phone)).toEqual(await vaultState(source.vault));
});

describe('across versions', () => {
  const migrations = [...MIGRATIONS, rebuildOfVehicles(MIGRATIONS[0]), 'CREATE TABLE tolls AS SELECT id FROM vehicles'];

  test('an older backup goes through the migrations of the app, and none of its own schema', async () => {
    const source = await openFullVault();
    const bytes = edited(await backUp(source), FOREIGN_SCHEMA);
    const target = await openTestVault(freshPhone(), migrations);
    const schema = await schemaOf(target);

    expect(await restore(target, bytes, { migrations })).toMatchObject({ restored: true });
    expect(await query(target, 'SELECT nickname FROM vehicles JOIN tolls USING (id)')).toEqual([['migrated']]);
    expect(await schemaOf(target)).toEqual(schema);
    expect(cachedFiles(target)).toEqual([]);
    const restored = await target.session.vault();
    expect(await vaultState(restored)).toEqual(await stateAfterRelaunch(source.phone, migrations));

    await restored.write((sql) => sql.delete(vehicles));
    await expect(restored.files.read(source.card.id, 'full')).rejects.toThrow('ENOENT');
  });

  test.each(["UPDATE documents SET expires_on = 'soon'", 'DELETE FROM vehicles'])(
    'an older backup is refused after: %s',
    async (edit) => {
      const bytes = edited(await backUp(await openFullVault()), edit);
      const { problem } = await restore(await openTestVault(freshPhone(), migrations), bytes, { migrations });
      expect(problem.key).toBe('backup.problems.invalid');
    },
  );

  test('a newer backup carries its new table, and the older app refuses it', async () => {
    const newer = await openTestVault(freshPhone(), migrations);
    await query(newer, "INSERT INTO tolls VALUES ('bridge')");
    const bytes = await backUp(newer);
    expect((await restore(await openTestVault(), bytes)).problem.key).toBe('backup.problems.tooNew');

    const updated = await openTestVault(freshPhone(), migrations);
    await restore(updated, bytes, { migrations });
    expect(await query(updated, 'SELECT id FROM tolls')).toEqual([['bridge']]);
  });
});
