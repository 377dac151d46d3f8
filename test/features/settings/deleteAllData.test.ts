import { deleteAllData } from '@/src/features/settings/application/deleteAllData';
import { isTyped } from '@/src/features/settings/domain/typedConfirmation';
import { FOLLOW_THE_PHONE, readPreferences, writePreferences } from '@/src/infrastructure/preferences/preferences';
import { fileNames } from '@/test/faults/leaks';
import { unlock } from '@/test/features/reminders/unlock';
import { sealPhoto, storeDocument, storeVehicle } from '@/test/features/vehicles/garageSteps';
import { openTestVault } from '@/test/support/testVault';
import { vaultState } from '@/test/support/vaultState';

const CHOSEN = { scheme: 'dark', language: 'tr' };

/** Has one alert in the tray and one to come. */
async function phoneInUse() {
  const app = await openTestVault();
  app.controls.setPermission('notifications', 'granted');
  await storeVehicle(app, 'wagon');
  await storeDocument(app, 'policy', { expiresOn: '2026-06-01', remindEnabled: true, images: [await sealPhoto(app)] });
  await unlock(app)();
  await writePreferences(app.device, CHOSEN);
  app.controls.setClock('2026-05-10T12:00');
  return app;
}

const alertCounts = ({ controls }) => [controls.notifications().length, controls.deliveredNotifications().length];
const erase = (app) => deleteAllData(app, () => writePreferences(app.device, FOLLOW_THE_PHONE));

test.each([
  ['with room', false],
  ['on a full disk', true],
])('%s, the records, images, key, reminders and preferences all go', async (_, full) => {
  const app = await phoneInUse();
  const before = fileNames(app.phone.folder).filter((name) => /^(documents|cache|keystore)\//.test(name));
  expect(before.join()).toMatch(/preferences\.json/);
  app.controls.setStorageFull(full);
  await erase(app);

  expect(fileNames(app.phone.folder).filter((name) => before.includes(name))).toEqual([]);
  expect(alertCounts(app)).toEqual([0, 0]);
  app.controls.setStorageFull(false);
  const { tables } = await vaultState((await app.session.open()).vault);
  expect([tables.vehicles, tables.documents, tables.images, tables.settings]).toEqual([[], [], [], []]);
});

test('a vault that could not be erased keeps its reminders and preferences', async () => {
  const app = await phoneInUse();
  jest.spyOn(app.device.files, 'move').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(erase(app)).rejects.toThrow('disk I/O error');

  expect(alertCounts(app)).toEqual([1, 1]);
  expect(await readPreferences(app.device)).toEqual(CHOSEN);
});

test.each([
  ['DELETE', ['DELETE', 'delete ', ' Delete'], ['', 'DELET', 'delete all', 'yes']],
  ['LÖSCHEN', ['löschen', 'LOSCHEN'], ['DELETE']],
  ['SİL', ['sil', 'SIL', 'SİL', 'sıl'], ['sal']],
])('%s is accepted from any keyboard, and nothing else is', (word, accepted, refused) => {
  expect([...accepted, ...refused].filter((typed) => isTyped(word, typed))).toEqual(accepted);
});
