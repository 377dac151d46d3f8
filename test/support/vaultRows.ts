import { documents } from '@/src/features/documents/data/tables';
import { sealImage } from '@/src/features/images/application/sealImage';
import { setImages } from '@/src/features/images/data/imageRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';

import { MARK } from '../faults/leaks';
import { makeTestImage } from './testImage';

const stamps = { createdAt: '2026-03-01T10:00:00.000Z', updatedAt: '2026-03-01T10:00:00.000Z' };

export const vehicleRow = (id, changes = {}) => ({ id, plate: MARK, unit: 'mi', ...stamps, ...changes });

/** A vehicle with one document and its image, written in one transaction. */
export async function storePaperedVehicle({ device, vault, controls }, id) {
  const image = await sealImage({ device, vault }, await controls.pickedImage(makeTestImage({ payload: MARK })));
  const documentId = `${id}-insurance`;
  await vault.write(async (sql) => {
    await sql.insert(vehicles).values(vehicleRow(id));
    await sql
      .insert(documents)
      .values({ id: documentId, seriesId: documentId, vehicleId: id, type: 'insurance', number: MARK, ...stamps });
    await setImages(sql, 'documentId', documentId, [image]);
  });
  return image;
}

/** What drizzle-kit writes to change a column. */
export const rebuildOfVehicles = (initialMigration) => `
  PRAGMA foreign_keys=OFF;
  ${/CREATE TABLE `vehicles` \(.*?\n\);/s.exec(initialMigration)[0].replace('`vehicles`', '`__new_vehicles`')}
  INSERT INTO __new_vehicles SELECT * FROM vehicles;
  DROP TABLE vehicles;
  ALTER TABLE __new_vehicles RENAME TO vehicles;
  PRAGMA foreign_keys=ON;
  UPDATE vehicles SET nickname = 'migrated';`;
