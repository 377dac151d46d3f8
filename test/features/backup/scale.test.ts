import { images } from '@/src/features/images/data/tables';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { freshPhone } from '../../support/testVault';
import { storePaperedVehicle } from '../../support/vaultRows';
import { backUp, restore, withoutKeyStretching } from './backupSteps';

withoutKeyStretching();

/** Backs up and restores a vault, watching what passes through its SQL connections and its files. */
async function costOfRoundTrip(imageCount) {
  const phone = freshPhone();
  const { device, controls } = phone;
  const { open } = device.sql;
  const { read, write } = device.files;
  let cost;
  let held = 0;
  function note(filesTaken, rows = 0) {
    if (!cost) return;
    held += filesTaken;
    cost = { calls: cost.calls + 1, files: Math.max(cost.files, held), rows: Math.max(cost.rows, rows) };
  }
  const blobsIn = (values) => values.filter((value) => value instanceof Uint8Array).length;
  device.sql.open = async (...args) => {
    const connection = await open(...args);
    async function query(text, values = []) {
      const rows = await connection.query(text, values);
      note(blobsIn(rows.flat()) - blobsIn(values), rows.length);
      return rows;
    }
    return { ...connection, query };
  };

  const session = createVaultSession(device);
  const { vault } = await session.open();
  const app = { phone, device, controls, session, vault };
  const card = await storePaperedVehicle(app, 'wagon');
  const pdfs = Array.from({ length: imageCount }, (_, position) => ({
    ...card,
    id: `pdf-${position}`,
    mimeType: 'application/pdf',
    documentId: 'wagon-insurance',
    position,
  }));
  for (const { id } of pdfs) await vault.files.write(id, 'full', Buffer.from(id));
  await vault.write((sql) => sql.insert(images).values(pdfs));

  cost = { calls: 0, files: 0, rows: 0 };
  device.files.read = (uri) => read(uri).finally(() => note(1));
  const bytes = await backUp(app);
  Object.assign(device.files, { read, write: (...args) => write(...args).finally(() => note(-1)) });
  expect(await restore(app, bytes)).toMatchObject({ restored: true, contents: { rows: { images: imageCount + 1 } } });
  return cost;
}

test('four times the images take under four times the calls, and no more is held at once', async () => {
  const [few, many] = [await costOfRoundTrip(250), await costOfRoundTrip(1000)];
  expect(many.calls).toBeLessThan(4 * few.calls);
  expect(many).toMatchObject({ files: 1, rows: few.rows });
});
