import { readSettings } from '@/src/features/settings/data/settingsRepository';
import { listVehicles, saveVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import type { Sql } from '@/src/infrastructure/database/Database';
import type { VaultContext } from '@/src/infrastructure/vault/Vault';
import { ProblemError } from '@/src/shared/problem';

import { addHistoryRows, listHistoryRows } from '../data/historyRows';
import type { Answers } from '../domain/Answers';
import type { HistoryRow } from '../domain/HistoryRow';
import { type Delivery, type ImportPlan, type ImportSetting, planImport, rowsOf } from '../domain/ImportPlan';
import { openQuestion } from '../domain/openQuestion';
import { between, inSlices, type Pace } from '../domain/pace';
import type { FileHistory } from '../domain/readHistory';
import { MAX_VEHICLES, newVehicle, targetsOf } from '../domain/targets';

export interface ImportOrder {
  history: FileHistory;
  answers: Answers;
  setting: ImportSetting;
}

export interface ImportResult {
  plan: ImportPlan;
  vehicleIds: string[];
}

/** Holds a file against what the vault has now. */
export async function planAgainstVault(sql: Sql, { history, answers, setting }: ImportOrder): Promise<ImportPlan> {
  const vehicles = await listVehicles(sql, { withArchived: true });
  const targets = targetsOf(history.vehicles, { vehicles, openedFrom: setting.openedFrom }, answers);
  const stored = new Map<string, HistoryRow[]>();
  for (const { vehicle } of targets) {
    if (vehicle && !stored.has(vehicle.id)) stored.set(vehicle.id, await listHistoryRows(sql, vehicle));
  }
  const unit = (await readSettings(sql)).unit ?? setting.region.unit;
  return planImport(history, { targets, stored }, answers, { ...setting, region: { ...setting.region, unit } });
}

/** One transaction. It plans again, so that nothing stored since the preview is stored twice. */
export function storeHistory(
  { vault, device: { cipher, clock } }: VaultContext,
  { plates, ...order }: ImportOrder & { plates: Record<string, string> },
  pace: Pace,
): Promise<ImportResult> {
  async function addVehicle(sql: Sql, { target: { key, found }, unit }: Delivery) {
    const { data } = newVehicle({ ...found, plate: plates[key] ?? found.plate }, unit, order.setting.today);
    if (!data) throw new ProblemError('transfer.open.plate');
    const id = cipher.randomId();
    await saveVehicle(sql, { ...data, id }, clock.now());
    return id;
  }

  return vault.write(async (sql) => {
    const plan = await planAgainstVault(sql, order);
    const open = openQuestion(order.history, plan.targets, order.answers);
    if (open) throw new ProblemError(`transfer.open.${open}`, { limit: MAX_VEHICLES });

    const total = rowsOf(plan).length;
    const vehicleIds: string[] = [];
    let done = 0;
    for (const delivery of plan.deliveries.filter(({ rows }) => rows.length > 0)) {
      const id = delivery.target.vehicle?.id ?? (await addVehicle(sql, delivery));
      const share = between(pace, done / total, (done + delivery.rows.length) / total);
      await inSlices(delivery.rows, share, (rows) => addHistoryRows(sql, id, rows, () => cipher.randomId()));
      done += delivery.rows.length;
      vehicleIds.push(id);
    }
    return { plan, vehicleIds };
  });
}
