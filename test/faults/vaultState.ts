import { createHash } from 'node:crypto';

import { sweepAtLaunch, takeRecoveredPhotos } from '@/src/features/images/application/recoveredPhotos';
import { images } from '@/src/features/images/data/tables';
import { variantsOf } from '@/src/features/images/domain/StoredImage';

import { openTestVault } from '../support/testVault';
import { fileNames, leakingFiles } from './leaks';

/** Every row of every table, and a digest of every decrypted file that a row refers to. */
export async function vaultState(vault) {
  const tables = {};
  const files = {};
  await vault.read(async (_, connection) => {
    for (const [name] of await connection.query("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY 1")) {
      tables[name] = await connection.query(`SELECT * FROM "${name}" ORDER BY 1`);
    }
  });
  for (const image of await vault.read((sql) => sql.select().from(images))) {
    for (const variant of variantsOf(image)) {
      const plain = await vault.files.read(image.id, variant);
      files[`${image.id}.${variant}`] = createHash('sha256').update(plain).digest('hex');
    }
  }
  return { tables, files };
}

/** Launches and unlocks as the app does, checks that no orphan or plaintext is left, and gives the vault's state. */
export async function stateAfterRelaunch(phone, migrations?) {
  phone.controls.setStorageFull(false);
  sweepAtLaunch(phone.relaunch());
  await takeRecoveredPhotos(phone.device);
  const { session, vault } = await openTestVault(phone, migrations);
  await session.tidy();
  const state = await vaultState(vault);

  const folder = `documents/Glovekeep/vault-${vault.id}`;
  const expected = [
    `documents/Glovekeep/current-${vault.id}`,
    `keystore/vault-key-${vault.id}.txt`,
    `${folder}/records.db`,
    ...Object.keys(state.files).map((name) => `${folder}/files/${name}`),
  ];
  // SQLite reuses a journal that a kill left before it was ever valid.
  const mayStay = /^cache\/Outbox\/|records\.db-journal$|preferences\.json/;
  const inTheApp = fileNames(phone.folder).filter(
    (name) => /^(documents|cache|keystore)\//.test(name) && !mayStay.test(name),
  );
  expect(inTheApp.sort()).toEqual(expected.sort());
  expect(leakingFiles(phone.folder)).toEqual([]);
  phone.relaunch();
  return state;
}
