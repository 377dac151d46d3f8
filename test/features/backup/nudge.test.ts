import { readBackupStatus } from '@/src/features/backup/data/statusRepository';
import { isNudgeDue } from '@/src/features/backup/domain/nudge';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { instantOn, plusDays } from '@/src/shared/day';

import { openTestVault } from '../../support/testVault';
import { storePaperedVehicle, vehicleRow } from '../../support/vaultRows';

const TODAY = '2026-03-10';

const nudges = async ({ vault }, day = TODAY) => isNudgeDue(await vault.read(readBackupStatus), day);

test('the nudge comes once there is more to lose than a plate', async () => {
  const app = await openTestVault();
  await app.vault.write((sql) => sql.insert(vehicles).values(vehicleRow('truck')));
  expect(await nudges(app)).toBe(false);
  await storePaperedVehicle(app, 'wagon');
  expect(await nudges(app)).toBe(true);
});

test.each(['lastBackupAt', 'backupNudgeDismissedAt'])('it stays away for 180 days after %s', async (event) => {
  const app = await openTestVault();
  await storePaperedVehicle(app, 'wagon');
  await app.vault.write((sql) => changeSettings(sql, { [event]: instantOn(TODAY).toISOString() }));
  expect(await nudges(app, plusDays(TODAY, 179))).toBe(false);
  expect(await nudges(app, plusDays(TODAY, 180))).toBe(true);
});
