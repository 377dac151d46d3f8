import { eq } from 'drizzle-orm';

import { documents } from '@/src/features/documents/data/tables';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { toProblem } from '@/src/shared/problem';
import { MARK } from '@/test/faults/leaks';
import { openTestVault } from '@/test/support/testVault';
import { storePaperedVehicle, vehicleRow } from '@/test/support/vaultRows';

const vehicleIds = async (vault) => (await vault.read((sql) => sql.select().from(vehicles))).map(({ id }) => id);
const insert = (vault, row) => vault.write((sql) => sql.insert(vehicles).values(row));

test('a save made while another transaction fails is kept', async () => {
  const { vault } = await openTestVault();
  const failing = vault.write(async (sql) => {
    await sql.insert(vehicles).values(vehicleRow('rolled back'));
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Changed my mind');
  });
  const saving = insert(vault, vehicleRow('kept'));

  await expect(failing).rejects.toThrow('Changed my mind');
  await saving;
  expect(await vehicleIds(vault)).toEqual(['kept']);
});

test('a full database is named as such, keeps what it held, and takes the save once there is room', async () => {
  const { vault } = await openTestVault();
  const limitPages = (count) => vault.read((_, connection) => connection.query(`PRAGMA max_page_count = ${count}`));
  const large = vehicleRow('large', { make: 'x'.repeat(100_000) });
  await insert(vault, vehicleRow('earlier'));

  await limitPages(1);
  expect(await insert(vault, large).catch(toProblem)).toEqual({ key: 'problems.storageFull' });
  expect(await vehicleIds(vault)).toEqual(['earlier']);

  await limitPages(10_000);
  await insert(vault, large);
  expect(await vehicleIds(vault)).toEqual(['earlier', 'large']);
});

test('an error does not quote the values that were being stored', async () => {
  const { vault } = await openTestVault();
  await insert(vault, vehicleRow('twice'));
  const error = await insert(vault, vehicleRow('twice')).catch((thrown) => thrown);
  expect(error.message).toContain('UNIQUE');
  expect(`${error.stack} ${JSON.stringify(error)}`).not.toContain(MARK);
});

test('a join keeps columns of the same name apart', async () => {
  const app = await openTestVault();
  await storePaperedVehicle(app, 'wagon');
  const [row] = await app.vault.read((sql) =>
    sql.select().from(vehicles).innerJoin(documents, eq(documents.vehicleId, vehicles.id)),
  );
  expect([row.vehicles.id, row.documents.id]).toEqual(['wagon', 'wagon-insurance']);
});

test('locking finishes the saves already made and refuses later ones', async () => {
  const { vault, session } = await openTestVault();
  const saving = insert(vault, vehicleRow('just in time'));
  await session.close();
  await saving;
  await expect(insert(vault, vehicleRow('too late'))).rejects.toMatchObject({ key: 'problems.locked' });
  expect(await vehicleIds((await session.open()).vault)).toEqual(['just in time']);
});
