import { readFileSync } from 'node:fs';

import { documents } from '@/src/features/documents/data/tables';
import { vehicles } from '@/src/features/vehicles/data/tables';

import { FIXTURE } from '../../e2e/steps/backup';
import { readTestImage } from '../../support/testImage';
import { openTestVault } from '../../support/testVault';
import { vaultState } from '../../support/vaultState';
import { restore, rowsIn } from './backupSteps';

// Drivers keep such files for years. If this fails, mend the app, not the file.
test('a backup in format 1 restores', async () => {
  const bytes = readFileSync(FIXTURE.path);
  const app = await openTestVault();
  const { problem, contents } = await restore(app, bytes, { passphrase: FIXTURE.passphrase });
  expect(problem).toBeNull();

  const vault = await app.session.vault();
  expect(await vault.read((sql) => sql.select().from(vehicles))).toMatchObject([
    { nickname: 'Family wagon', plate: 'KT-482' },
  ]);
  expect(await vault.read((sql) => sql.select().from(documents))).toContainEqual(
    expect.objectContaining({ type: 'insurance', number: 'NM-204811', expiresOn: '2027-01-27' }),
  );
  const { tables } = await vaultState(vault);
  const { backup_files: fileCount, backup_info: _, ...rows } = contents.rows;
  expect(Object.fromEntries(Object.keys(rows).map((name) => [name, tables[name].length]))).toEqual(rows);

  const files = rowsIn(bytes, 'SELECT * FROM backup_files', FIXTURE.passphrase);
  expect([files.length, fileCount > 1]).toEqual([fileCount, true]);
  for (const { image_id: id, variant, content } of files) {
    expect(content.equals(await vault.files.read(id, variant))).toBe(true);
    expect(readTestImage(content).format).toBe('jpeg');
  }
});
