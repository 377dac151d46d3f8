import { sweepAtLaunch, takeRecoveredPhotos } from '@/src/features/images/application/recoveredPhotos';

import { openTestVault } from '../support/testVault';
import { vaultState } from '../support/vaultState';
import { fileNames, leakingFiles } from './leaks';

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
