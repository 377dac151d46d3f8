import { createHash } from 'node:crypto';

import { images } from '@/src/features/images/data/tables';
import { variantsOf } from '@/src/features/images/domain/StoredImage';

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
