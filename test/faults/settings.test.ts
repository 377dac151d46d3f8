import { listNotificationIds } from '@/src/features/reminders/data/reminderRepository';
import { deleteAllData } from '@/src/features/settings/application/deleteAllData';
import { settingsApi } from '@/src/features/settings/application/settingsApi';
import { FOLLOW_THE_PHONE, writePreferences } from '@/src/infrastructure/preferences/preferences';
import { unlock } from '@/test/features/reminders/unlock';
import { call, sealPhoto, storeDocument, storeVehicle } from '@/test/features/vehicles/garageSteps';

import { MARK } from './leaks';
import { sweep } from './sweep';

const changeSettings = (app, changes) => call(app, settingsApi.endpoints.changeSettings, changes);

async function arrange(app) {
  const details = { number: MARK, expiresOn: '2026-09-01', remindEnabled: true };
  await storeVehicle(app, 'wagon');
  await storeDocument(app, 'policy', { ...details, images: [await sealPhoto(app)] });
  await storeDocument(app, 'license', { ...details, type: 'license' });
  await changeSettings(app, { myName: MARK });
  await writePreferences(app.device, { scheme: 'dark', language: 'es' });
}

sweep('change settings', { arrange, act: (app) => changeSettings(app, { myAddress: MARK, defaultLeadDays: 7 }) });

sweep('store notification ids', {
  arrange,
  async act(app) {
    await unlock(app)();
    // The reconciler shrugs off a failed write, while the sweep must hear of it.
    const [{ notificationId }] = await app.vault.read(listNotificationIds);
    if (!notificationId) throw new Error('The ids were not stored');
  },
});

sweep('delete all data', {
  arrange,
  act: (app) => deleteAllData(app, () => writePreferences(app.device, FOLLOW_THE_PHONE)),
});
