import { listInsurerReminders } from '@/src/features/accidents/data/statusRepository';
import { listDueServices } from '@/src/features/maintenance/data/scheduleRepository';
import { createReconciler } from '@/src/features/reminders/application/reconciler';
import { readGarage } from '@/src/features/vehicles/data/garageRepository';

import { english } from './records';

/** As after an unlock: gives a function that reconciles the phone with what the vault holds at that moment. */
export function unlock(app) {
  const reconcile = createReconciler(app);
  return async (localizer = english) => {
    const records = await app.vault.read(async (sql) => ({
      ...(await readGarage(sql)),
      services: await listDueServices(sql),
      reports: await listInsurerReminders(sql),
    }));
    await reconcile(records, localizer);
  };
}
