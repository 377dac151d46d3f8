import type { Database } from '@/src/infrastructure/database/Database';
import { ignore } from '@/src/shared/queue';

import type { SealedFiles } from './SealedFiles';
import type { Vault } from './Vault';

const NOTE_DELETED_IMAGES = `
  CREATE TEMP TABLE IF NOT EXISTS deleted_images (id TEXT);
  CREATE TEMP TRIGGER IF NOT EXISTS note_deleted_image AFTER DELETE ON main.images
  BEGIN INSERT INTO deleted_images VALUES (old.id); END;
  CREATE TEMP TRIGGER IF NOT EXISTS keep_reinserted_image AFTER INSERT ON main.images
  BEGIN DELETE FROM deleted_images WHERE id = new.id; END;`;

/** Gives a `write` that takes files away with their rows, so that no flow has to list what a cascade removes. */
export async function writeWithFileCleanup(database: Database, files: SealedFiles): Promise<Database['write']> {
  await database.read((_, connection) => connection.exec('PRAGMA temp_store = MEMORY'));
  let noting = false;
  return async (work) => {
    const { result, deleted } = await database.write(async (sql, connection) => {
      // Left to the first write, so that opening and reading write nothing.
      if (!noting) await connection.exec(NOTE_DELETED_IMAGES);
      return {
        result: await work(sql, connection),
        deleted: await connection.query('DELETE FROM deleted_images RETURNING id'),
      };
    });
    noting = true;
    await files.remove(deleted.map(([id]) => String(id))).catch(ignore);
    return result;
  };
}

export async function removeFilesWithoutRow(vault: Vault, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const orphans = await vault.read((_, connection) =>
    connection.query('SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM images)', [
      JSON.stringify(ids),
    ]),
  );
  await vault.files.remove(orphans.map(([id]) => String(id)));
}
