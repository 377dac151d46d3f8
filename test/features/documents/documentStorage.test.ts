import { documentsApi } from '@/src/features/documents/application/documentsApi';
import { getDocument, listDocuments, saveDocument } from '@/src/features/documents/data/documentRepository';
import { documentsInForce } from '@/src/features/documents/domain/renewals';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { fileNames } from '@/test/faults/leaks';
import { openTestVault } from '@/test/support/testVault';

import { call, sealPhoto, storeDocument, storeVehicle } from '../vehicles/garageSteps';

const formStart = (app, target) => call(app, documentsApi.endpoints.documentFormStart, target);

async function oneVehicle() {
  const app = await openTestVault();
  await storeVehicle(app, 'wagon');
  return app;
}

test('the reminder’s day moves only when its expiry, toggle or lead changes', async () => {
  const { vault } = await oneVehicle();
  async function saveOn(day, changes) {
    const draft = { id: 'policy', vehicleId: 'wagon', type: 'insurance', ...changes };
    await vault.write((sql) => saveDocument(sql, draft, new Date(2027, 2, day, 23, 30)));
    return (await vault.read((sql) => getDocument(sql, 'policy'))).remindSetOn;
  }
  expect(await saveOn(1, { expiresOn: '2027-03-21', remindEnabled: true })).toBe('2027-03-01');
  expect(await saveOn(2, { expiresOn: '2027-03-21', number: 'corrected' })).toBe('2027-03-01');
  expect(await saveOn(3, { expiresOn: '2027-03-22' })).toBe('2027-03-03');
  expect(await saveOn(4, { remindLeadDays: 60 })).toBe('2027-03-04');
  expect(await saveOn(5, { remindEnabled: false })).toBe('2027-03-05');
});

test('one license serves every vehicle, even when two forms each saved one', async () => {
  const app = await oneVehicle();
  await storeVehicle(app, 'truck');
  await storeDocument(app, 'first', { type: 'license' });
  await storeDocument(app, 'second', { type: 'license', vehicleId: 'truck' });
  const documents = await app.vault.read((sql) => listDocuments(sql, 'wagon'));
  expect(documents).toHaveLength(2);
  expect(documentsInForce(documents, 'wagon', '2027-03-01')).toMatchObject([{ id: 'second', vehicleId: null }]);
});

test('the default lead applies to new documents only', async () => {
  const app = await oneVehicle();
  await storeDocument(app, 'policy', { remindLeadDays: 30 });
  await app.vault.write((sql) => changeSettings(sql, { defaultLeadDays: 7 }));
  expect(await formStart(app, { type: 'registration', vehicleId: 'wagon' })).toMatchObject({
    initial: { remindLeadDays: 7 },
    openTypes: ['license', 'registration', 'inspection', 'roadside', 'other'],
  });
  expect((await formStart(app, { documentId: 'policy' })).initial.remindLeadDays).toBe(30);
});

test('a renewal leaves the old document and its image, and deleting the renewal takes only its own', async () => {
  const app = await oneVehicle();
  const [oldCard, newCard] = [await sealPhoto(app), await sealPhoto(app)];
  await storeDocument(app, 'old', { type: 'inspection', images: [oldCard] });
  const { initial, previous } = await formStart(app, { renewsId: 'old' });
  await storeDocument(app, 'new', { ...initial, seriesId: previous.seriesId, images: [newCard] });
  expect(await formStart(app, { documentId: 'old' })).toMatchObject({
    initial: { images: [oldCard] },
    renewal: { id: 'new' },
  });

  await call(app, documentsApi.endpoints.deleteDocument, 'new');
  expect((await formStart(app, { documentId: 'old' })).renewal).toBeUndefined();
  await expect(formStart(app, { documentId: 'new' })).rejects.toMatchObject({ key: 'problems.notFound' });
  const files = fileNames(app.phone.folder).join();
  expect([files.includes(oldCard.id), files.includes(newCard.id)]).toEqual([true, false]);
});
