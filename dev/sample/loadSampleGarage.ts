import { system } from '@/dev/browser/system';
import { reports } from '@/src/features/accidents/data/tables';
import { documents } from '@/src/features/documents/data/tables';
import { setImages } from '@/src/features/images/data/imageRepository';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { Device } from '@/src/infrastructure/device/Device';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';
import { dayOf, instantOn, plusDays } from '@/src/shared/day';

import { DRIVER, GARAGE } from './garage';
import { insertHistory } from './history';
import { prepareLicense, preparePaper } from './papers';
import { addSampleReports } from './reports';

const DAYS_IN_USE = 740;

const holdsNothing = async (sql: Sql) =>
  (await sql.$count(vehicles)) + (await sql.$count(documents)) + (await sql.$count(reports)) === 0;

async function fillVault(context: VaultContext) {
  const { device, vault } = context;
  const garage = GARAGE.map((vehicle) => ({ ...vehicle, id: device.cipher.randomId() }));
  const papers = await Promise.all([
    prepareLicense(context),
    ...garage.flatMap((vehicle) => vehicle.papers.map((paper) => preparePaper(context, vehicle, paper))),
  ]);

  await vault.write(async (sql) => {
    await changeSettings(sql, DRIVER);
    for (const [index, vehicle] of garage.entries()) {
      const createdAt = instantOn(plusDays(dayOf(device.clock.now()), index - DAYS_IN_USE)).toISOString();
      await sql
        .insert(vehicles)
        .values({ ...vehicle.details, id: vehicle.id, unit: 'mi', tint: index, createdAt, updatedAt: createdAt });
      await insertHistory(sql, device, vehicle.id, vehicle);
    }
    for (const { row, images } of papers) {
      await sql.insert(documents).values(row);
      await setImages(sql, 'documentId', row.id, images);
    }
  });
  await addSampleReports(context);
  // Whoever set these reminders has been asked already.
  system.permissions.set('notifications', 'granted');
}

/** Fills an empty vault before the app starts. A vault that holds anything is left as it is. */
export async function loadSampleGarage(device: Device): Promise<void> {
  const session = createVaultSession(device);
  try {
    const state = await session.open();
    if (state.status === 'open' && (await state.vault.read(holdsNothing)))
      await fillVault({ device, vault: state.vault });
  } finally {
    await session.close();
  }
}
