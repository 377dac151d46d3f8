import { deleteDocument, getDocument } from '@/src/features/documents/data/documentRepository';
import { createReconciler } from '@/src/features/reminders/application/reconciler';
import { dayOf, plusDays } from '@/src/shared/day';
import { storeDocument, storeVehicle } from '@/test/features/vehicles/garageSteps';
import { freshPhone, openTestVault } from '@/test/support/testVault';

import { english, paper, records, speaking } from './records';
import { unlock } from './unlock';

let app, notifier, reconcile;

const days = () => app.controls.notifications().map(({ at }) => dayOf(at));
const storedIds = async () => (await app.vault.read((sql) => getDocument(sql, 'policy'))).notificationId;
const scheduledIds = async () => (await notifier.scheduledIds()).join(',');

async function change(details) {
  await storeDocument(app, 'policy', details);
  await reconcile();
}

beforeEach(async () => {
  app = await openTestVault(freshPhone({ now: '2027-01-07T12:00' }));
  app.controls.setPermission('notifications', 'granted');
  notifier = app.device.notifier;
  reconcile = unlock(app);
  await storeVehicle(app, 'wagon');
  await change({ expiresOn: '2027-03-01', remindEnabled: true, remindLeadDays: 30 });
});

test('each change cancels and reschedules, and the document holds both ids', async () => {
  expect(days()).toEqual(['2027-01-30', '2027-03-01']);
  await change({ expiresOn: '2027-04-01', remindLeadDays: 7 });
  expect(days()).toEqual(['2027-03-25', '2027-04-01']);
  expect(await storedIds()).toBe(await scheduledIds());

  await change({ remindEnabled: false });
  expect([days(), await storedIds()]).toEqual([[], null]);

  await change({ remindEnabled: true });
  expect(days()).toHaveLength(2);
  await app.vault.write((sql) => deleteDocument(sql, 'policy'));
  await reconcile();
  expect(days()).toEqual([]);
});

test('an unlock arms every listed alarm again, and an unrelated edit none', async () => {
  const schedule = jest.spyOn(notifier, 'schedule');
  await change({ number: 'NM-2' });
  expect(schedule).not.toHaveBeenCalled();

  await unlock(app)();
  expect(schedule).toHaveBeenCalledTimes(2);
  expect(days()).toHaveLength(2);
});

test('a new language rewrites the alerts and the channel', async () => {
  const prepare = jest.spyOn(notifier, 'prepare');
  await reconcile(speaking('de'));
  expect(prepare).toHaveBeenCalledWith('Erinnerungen');
  expect(app.controls.notifications().map(({ title }) => title)).toEqual([
    'Versicherung läuft in 30 Tagen ab',
    'Versicherung läuft heute ab',
  ]);
});

test('alerts beyond the nearest 60 follow as room is made', async () => {
  for (let index = 0; index < 34; index++) {
    const expiresOn = plusDays('2027-06-01', index);
    await storeDocument(app, `permit${index}`, { type: 'other', expiresOn, remindEnabled: true });
  }
  await reconcile();
  expect([days().length, days().at(-1)]).toEqual([60, '2027-06-24']);

  app.controls.setClock('2027-03-02T12:00');
  await reconcile();
  expect([days().length, days().at(-1)]).toEqual([60, '2027-06-26']);
});

test('a full disk keeps no alert from being scheduled, and the ids follow once there is room', async () => {
  await storeDocument(app, 'policy', { expiresOn: '2027-05-01' });
  app.controls.setStorageFull(true);
  await unlock(app)();
  expect(days()).toEqual(['2027-04-01', '2027-05-01']);
  expect(await storedIds()).not.toBe(await scheduledIds());

  app.controls.setStorageFull(false);
  await reconcile();
  expect(await storedIds()).toBe(await scheduledIds());
});

test('one refused alert is reported, leaves the other in place, and is tried again', async () => {
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
  await expect(change({ expiresOn: '2027-05-01' })).rejects.toThrow('Refused');
  expect(days()).toEqual(['2027-05-01']);
  expect(await storedIds()).toBe(await scheduledIds());

  await reconcile();
  expect(days()).toEqual(['2027-04-01', '2027-05-01']);
});

test('without permission nobody is asked, and allowing it later arms every alert again', async () => {
  app.controls.setPermission('notifications', 'undetermined');
  await change({ expiresOn: '2027-05-01' });
  expect([days().length, app.controls.permissionPrompts()]).toEqual([2, []]);

  const schedule = jest.spyOn(notifier, 'schedule');
  app.controls.setPermission('notifications', 'granted');
  await reconcile();
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('an alarm that Android is late with is left for that day, and removed after it', async () => {
  const listed = await notifier.scheduledIds();
  jest.spyOn(notifier, 'scheduledIds').mockResolvedValue(listed);
  const cancel = jest.spyOn(notifier, 'cancel');
  app.controls.setClock('2027-01-30T09:05');
  await unlock(app)();
  expect(cancel).not.toHaveBeenCalled();

  app.controls.setClock('2027-01-31T08:00');
  await unlock(app)();
  expect(cancel.mock.calls).toEqual([[listed[0]]]);
});

test('a slow reconciliation from before a lock ends before the next one starts', async () => {
  const { schedule } = notifier;
  notifier.schedule = (alert) => new Promise((resolve) => setImmediate(resolve)).then(() => schedule(alert));
  const expiring = (expiresOn) => records({ documents: [paper('policy', { expiresOn })] });

  await Promise.all(['2027-05-01', '2027-07-01'].map((day) => createReconciler(app)(expiring(day), english)));
  expect(days()).toEqual(['2027-06-01', '2027-07-01']);
});
