import { readdirSync } from 'node:fs';
import path from 'node:path';

import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { COLUMN_RULES, ROW_RULES } from '@/src/features/backup/data/rowRules';
import { MIGRATIONS } from '@/src/infrastructure/database/migrate';
import { keyAlias } from '@/src/infrastructure/vault/vaultFolders';

import { holdsAny, leakingFiles, MARK } from '../../faults/leaks';
import { openTestVault } from '../../support/testVault';
import { vaultState } from '../../support/vaultState';
import { backUp, inSqlCipher, restore, savedFiles } from './backupSteps';
import { openFullVault } from './fullVault';

const AWKWARD = `Jürgen's "🚗"; -- ş`;

test('the file opens in SQLCipher 4 with the passphrase alone, and holds every record and file', async () => {
  const app = await openFullVault();
  const { tables, files } = await vaultState(app.vault);
  const bytes = await backUp(app, AWKWARD.normalize('NFD'));
  const { result: stored } = inSqlCipher(
    bytes,
    (database) => {
      database.exec('PRAGMA cipher_compatibility = 4');
      const names = database.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").all();
      const rowsOf = (name) => database.prepare(`SELECT * FROM ${name} ORDER BY 1`).all().map(Object.values);
      return Object.fromEntries(names.map(({ name }) => [name, rowsOf(name)]));
    },
    AWKWARD,
  );

  const { backup_info: info, backup_files: blobs, ...records } = stored;
  expect(savedFiles(app).map(({ name }) => name)).toEqual(['storage/Downloads/Glovekeep-2026-03-10.glovekeep']);
  expect(info).toEqual([[MIGRATIONS.length, app.device.clock.now().toISOString()]]);
  expect(records).toEqual(tables);
  expect(blobs.map(([id, variant]) => `${id}.${variant}`).sort()).toEqual(Object.keys(files).sort());
  expect(new Set(blobs.map(([, variant]) => variant))).toEqual(new Set(['full', 'thumb', 'print']));
  for (const [id, variant, content] of blobs)
    expect(content.equals(await app.vault.files.read(id, variant))).toBe(true);

  const key = await app.device.keystore.get(keyAlias(app.vault.id));
  const values = Object.values(stored)
    .flat(2)
    .filter((value) => value && typeof value !== 'number');
  expect(values.filter((value) => holdsAny(value, [key, Buffer.from(key, 'hex')]))).toEqual([]);
  expect(leakingFiles(app.phone.folder, [MARK, AWKWARD])).toEqual([]);

  expect(await restore(await openTestVault(), bytes, { passphrase: AWKWARD })).toMatchObject({ restored: true });
});

describe('a table or column added later is noticed', () => {
  test('the vault that these tests back up has a row in every table', async () => {
    const { tables } = await vaultState((await openFullVault()).vault);
    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
  });

  test('every table has a rule for its rows', async () => {
    const { tables } = await vaultState((await openTestVault()).vault);
    expect([...ROW_RULES.keys()].sort()).toEqual(Object.keys(tables));
  });

  test('every JSON column has a rule for its body', () => {
    const jsonColumns = readdirSync('src/features', { recursive: true })
      .filter((file) => file.endsWith(path.join('data', 'tables.ts')))
      .flatMap((file) => Object.values(jest.requireActual(path.resolve('src/features', file))).map(getTableConfig))
      .flatMap(({ name, columns }) =>
        columns.filter(({ dataType }) => dataType === 'json').map((column) => `${name}.${toSnakeCase(column.name)}`),
      );
    expect(jsonColumns).toContain('sketches.drawing');
    expect(jsonColumns.filter((column) => !COLUMN_RULES[column])).toEqual([]);
  });
});
