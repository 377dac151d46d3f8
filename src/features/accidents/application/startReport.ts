import { listDocuments } from '@/src/features/documents/data/documentRepository';
import { documentInForce } from '@/src/features/documents/domain/renewals';
import { readSettings } from '@/src/features/settings/data/settingsRepository';
import { listVehicles } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { dayOf } from '@/src/shared/day';

import { insertReport } from '../data/reportRepository';
import { copyVehicle, type OwnPapers } from '../domain/ownCopy';
import { sceneTimeOf } from '../domain/sceneTime';

export const readOwnPapers = async (sql: Sql): Promise<OwnPapers> => ({
  vehicles: await listVehicles(sql),
  documents: await listDocuments(sql),
});

/** Makes a draft that already holds the time and what the vault knows of the driver, and gives its id. */
export async function startReport({ device, vault }: VaultContext): Promise<string> {
  const id = device.cipher.randomId();
  const now = device.clock.now();
  await vault.write(async (sql) => {
    const { myName, myPhone, myEmail, myAddress } = await readSettings(sql);
    const papers = await readOwnPapers(sql);
    const myLicenseNo = documentInForce(papers.documents, 'license', null, dayOf(now))?.number;
    // Among several vehicles, a guess could put the wrong policy in the report.
    const [only] = papers.vehicles.length === 1 ? papers.vehicles : [];
    const vehicle = copyVehicle(papers, only?.id ?? null, dayOf(now));
    const me = { myName, myPhone, myEmail, myAddress, myLicenseNo };
    await insertReport(sql, id, { occurredAt: sceneTimeOf(now), ...me, ...vehicle }, now);
  });
  return id;
}
