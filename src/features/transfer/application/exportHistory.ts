import { listVehicles } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { Localizer } from '@/src/infrastructure/localization/createLocalizer';
import { makeScratchFolder, shareCopy } from '@/src/infrastructure/vault/caches';
import type { Services } from '@/src/infrastructure/vault/Services';
import { writeWhole } from '@/src/infrastructure/vault/writeWhole';
import { dayOf } from '@/src/shared/day';
import { failAs, ProblemError } from '@/src/shared/problem';
import { ignore } from '@/src/shared/queue';
import { inferDecimalSign } from '@/src/shared/typedNumbers';

import { listHistoryRows } from '../data/historyRows';
import { exportCsv } from '../domain/exportCsv';

async function readLogs(sql: Sql, vehicleId?: string) {
  const vehicles = await listVehicles(sql, { withArchived: true });
  const logs = [];
  for (const vehicle of vehicles.filter(({ id }) => !vehicleId || id === vehicleId)) {
    logs.push({ vehicle, rows: await listHistoryRows(sql, vehicle) });
  }
  return logs;
}

/** Hands one vehicle's history, or that of all, to the share sheet. */
export async function exportHistory({ device, session }: Services, { t, format }: Localizer, vehicleId?: string) {
  const logs = await (await session.vault()).read((sql) => readLogs(sql, vehicleId));
  if (logs.every(({ rows }) => rows.length === 0)) throw new ProblemError('transfer.problems.nothingToExport');
  const csv = exportCsv(logs, t, inferDecimalSign([format.number(1.5, 1)]) ?? '.');

  const folder = await makeScratchFolder(device);
  try {
    // The name shows outside the vault, so it holds nothing of the vehicle.
    const uri = `${folder}/${t('transfer.export.fileName', { day: dayOf(device.clock.now()) })}.csv`;
    await writeWhole(device.files, uri, new TextEncoder().encode(csv));
    if (session.state.get().status !== 'open') throw new ProblemError('problems.locked');
    await shareCopy(device, uri, { mimeType: 'text/csv', title: t('transfer.export.title') });
  } catch (error) {
    failAs('transfer.problems.exportFailed')(error);
  } finally {
    await device.files.remove(folder).catch(ignore);
  }
}
