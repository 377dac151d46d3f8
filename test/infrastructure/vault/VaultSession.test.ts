import { readFileSync, rmSync } from 'node:fs';

import { vehicles } from '@/src/features/vehicles/data/tables';
import { keyAlias, vaultFolder } from '@/src/infrastructure/vault/vaultFolders';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';
import { fileNames } from '@/test/faults/leaks';
import { stateAfterRelaunch } from '@/test/faults/vaultState';
import { vaultState } from '@/test/support/vaultState';
import { freshPhone, openTestVault } from '@/test/support/testVault';
import { storePaperedVehicle } from '@/test/support/vaultRows';

const bytesOnDisk = ({ folder }) =>
  Object.fromEntries(fileNames(folder).map((name) => [name, readFileSync(`${folder}/${name}`, 'base64')]));

async function usedVault() {
  const app = await openTestVault();
  await storePaperedVehicle(app, 'wagon');
  return { ...app, stored: await vaultState(app.vault) };
}

test.each([
  ['keyMissing', ({ controls }) => controls.loseKeys()],
  ['wrongKey', ({ device, vault }) => device.keystore.set(keyAlias(vault.id), 'ab'.repeat(32))],
  ['wrongKey', ({ device, vault }) => device.keystore.set(keyAlias(vault.id), 'null')],
  ['keyUnreadable', ({ device }) => jest.spyOn(device.keystore, 'get').mockRejectedValue(new Error('Keychain busy'))],
  ['tooNew', ({ vault }) => vault.read((_, connection) => connection.exec('PRAGMA user_version = 999'))],
  [
    'recordsMissing',
    async ({ device, vault }) =>
      vault.close().then(() => device.files.remove(`${vaultFolder(device, vault.id)}/records.db`)),
  ],
])('%s is explained, and no file or key is touched', async (trouble, spoil) => {
  const app = await usedVault();
  await spoil(app);
  await app.session.close();
  const before = bytesOnDisk(app.phone);

  expect(await app.session.open()).toEqual({ status: 'trouble', trouble });
  await app.session.tidy();
  expect(bytesOnDisk(app.phone)).toEqual(before);
});

test('without SQLCipher nothing is stored', async () => {
  const phone = freshPhone();
  const open = async (...place) => {
    const connection = await phone.device.sql.open(...place);
    const unlessCipher = (run) => async (statement, params) =>
      /^PRAGMA (key|cipher)/.test(statement) ? [] : run(statement, params);
    return { ...connection, exec: unlessCipher(connection.exec), query: unlessCipher(connection.query) };
  };
  expect(await createVaultSession({ ...phone.device, sql: { open } }).open()).toEqual({
    status: 'trouble',
    trouble: 'noCipher',
  });
  expect(Object.entries(bytesOnDisk(phone)).filter(([name, bytes]) => name.startsWith('documents') && bytes)).toEqual(
    [],
  );
});

test('no vault is made under a key that the keystore dropped', async () => {
  const { device, folder } = freshPhone();
  jest.spyOn(device.keystore, 'set').mockResolvedValueOnce();
  const session = createVaultSession(device);
  expect(await session.open()).toEqual({ status: 'trouble', trouble: 'keyUnreadable' });
  expect(fileNames(folder).filter((name) => name.endsWith('.db'))).toEqual([]);
  expect((await session.open()).status).toBe('open');
});

test('a vault whose pointer is gone is found again', async () => {
  const { phone, vault, device, stored } = await usedVault();
  rmSync(phone.pathOf(`${device.files.privateRoot}/current-${vault.id}`));
  expect(await stateAfterRelaunch(phone)).toEqual(stored);
});

test('a vault opens and reads on a full disk', async () => {
  const { session, controls, stored } = await usedVault();
  await session.close();
  controls.setStorageFull(true);
  expect(await vaultState((await session.open()).vault)).toEqual(stored);
});

test('a fresh start after a lost key leaves nothing of the old vault', async () => {
  const { session, controls, phone, vault } = await usedVault();
  await session.close();
  controls.loseKeys();
  await session.open();
  await session.erase();
  expect((await vaultState(await session.vault())).tables.vehicles).toEqual([]);
  expect(fileNames(phone.folder).filter((name) => name.includes(vault.id))).toEqual([]);
});

test('deleting a row removes the files of every image that goes with it', async () => {
  const { vault, phone } = await usedVault();
  await vault.write((sql) => sql.delete(vehicles));
  expect(fileNames(phone.folder).filter((name) => name.includes('/files/'))).toEqual([]);
});

test('an unsaved photo outlives a lock, but not a relaunch', async () => {
  const { vault, session, phone, stored } = await usedVault();
  await vault.files.write('unsaved', 'full', Uint8Array.of(7));
  await session.close();
  const reopened = (await session.open()).vault;
  await session.tidy();
  expect([...(await reopened.files.read('unsaved', 'full'))]).toEqual([7]);
  expect(await stateAfterRelaunch(phone)).toEqual(stored);
});

test('a lock that overtakes the opening leaves the vault closed', async () => {
  const session = createVaultSession(freshPhone().device);
  await Promise.all([session.open(), session.close()]);
  expect(session.state.get()).toEqual({ status: 'closed' });
});

test('a lock while another vault is being built keeps the present one', async () => {
  const app = await usedVault();
  const replacing = app.session.replace(async (vault) => {
    await storePaperedVehicle({ ...app, vault }, 'truck');
    void app.session.close();
  });
  await expect(replacing).rejects.toMatchObject({ key: 'problems.locked' });
  expect(await stateAfterRelaunch(app.phone)).toEqual(app.stored);
});
