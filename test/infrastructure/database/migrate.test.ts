import { readdirSync, readFileSync } from 'node:fs';

import { is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { MIGRATIONS } from '@/src/infrastructure/database/migrate';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';
import { fileNames } from '@/test/faults/leaks';
import { vaultState } from '@/test/support/vaultState';
import { openTestVault } from '@/test/support/testVault';
import { rebuildOfVehicles, storePaperedVehicle } from '@/test/support/vaultRows';

async function storedByTheLastRelease() {
  const app = await openTestVault();
  await storePaperedVehicle(app, 'wagon');
  const state = await vaultState(app.vault);
  await app.session.close();
  return { phone: app.phone, state };
}

test('rebuilding a table keeps the rows that refer to it', async () => {
  const { phone, state } = await storedByTheLastRelease();
  const { vault } = await openTestVault(phone, [...MIGRATIONS, rebuildOfVehicles(MIGRATIONS[0])]);
  const { tables, files } = await vaultState(vault);
  expect(tables.vehicles[0]).toContain('migrated');
  expect([tables.documents, files]).toEqual([state.tables.documents, state.files]);
});

test('a migration that would strand rows is undone whole', async () => {
  const { phone, state } = await storedByTheLastRelease();
  const session = createVaultSession(phone.device, [...MIGRATIONS, 'CREATE TABLE extra (id)', 'DELETE FROM vehicles']);
  expect(await session.open()).toEqual({ status: 'trouble', trouble: 'unreadable' });
  expect(await vaultState((await openTestVault(phone)).vault)).toEqual(state);
});

test('the bundled scripts are the SQL files', () => {
  const folder = 'src/infrastructure/database/migrations';
  const names = readdirSync(folder).filter((name) => name.endsWith('.sql'));
  expect(MIGRATIONS).toEqual(names.sort().map((name) => readFileSync(`${folder}/${name}`, 'utf8')));
});

test('the migrations make every column that the features declare, and no other', async () => {
  const declared = fileNames('src/features')
    .filter((name) => name.endsWith('data/tables.ts'))
    .flatMap((name) => Object.values(jest.requireActual(`@/src/features/${name}`)))
    .filter((exported) => is(exported, SQLiteTable))
    .map(getTableConfig)
    .flatMap((table) => table.columns.map((column) => `${table.name}.${toSnakeCase(column.name)}`));
  const { vault } = await openTestVault();
  const made = await vault.read((_, connection) =>
    connection.query(
      "SELECT t.name || '.' || c.name FROM sqlite_master t, pragma_table_info(t.name) c WHERE t.type = 'table'",
    ),
  );
  expect(made.flat().sort()).toEqual(declared.sort());
});
