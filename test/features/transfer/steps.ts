import { createImportFlow } from '@/src/features/transfer/application/ImportFlow';
import { listHistoryRows } from '@/src/features/transfer/data/historyRows';
import { listVehicles } from '@/src/features/vehicles/data/vehicleRepository';

const SETTING = { today: '2027-01-07', region: { code: 'US', unit: 'mi', currency: 'USD' }, unnamedWork: 'Service' };

/** Picks the file, and gives the flow at its preview. */
export async function startImport(app, content, setting = {}) {
  app.controls.queueFile('history.csv', content);
  const flow = createImportFlow(app, { ...SETTING, ...setting });
  await flow.pickFile();
  return flow;
}

/** Rejects when the flow shows a problem. */
export async function importFile(app, content, answers?) {
  const flow = await startImport(app, content);
  if (answers) await flow.answer(answers);
  if (!(await flow.save())) throw new Error(flow.state.get().problem?.key);
  return flow.state.get().result.plan;
}

export const storedGarage = ({ session }) =>
  session.vault().then((vault) =>
    vault.read(async (sql) => {
      const garage = [];
      for (const vehicle of await listVehicles(sql, { withArchived: true })) {
        garage.push({ ...vehicle, rows: await listHistoryRows(sql, vehicle) });
      }
      return garage;
    }),
  );
