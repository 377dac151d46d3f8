import { listImages } from '@/src/features/images/data/imageRepository';
import { currentMileage } from '@/src/features/maintenance/data/mileageRepository';
import { listServices, saveService } from '@/src/features/maintenance/data/serviceRepository';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { vehicleFormApi } from '@/src/features/vehicles/application/vehicleFormApi';
import { vehiclesApi } from '@/src/features/vehicles/application/vehiclesApi';
import { listVehicles } from '@/src/features/vehicles/data/vehicleRepository';
import { fileNames } from '@/test/faults/leaks';
import { openTestVault } from '@/test/support/testVault';

import { call, sealPhoto, service, storeDocument, storeVehicle } from './garageSteps';

const { garage, deleteVehicle, setArchived } = vehiclesApi.endpoints;
const ids = (rows) => rows.map((row) => row.id);

async function twoVehicles() {
  const app = await openTestVault();
  await storeVehicle(app, 'wagon');
  await storeVehicle(app, 'truck');
  return app;
}

test('vehicles keep their order and their tint through an edit', async () => {
  const app = await twoVehicles();
  await storeDocument(app, 'policy');
  await storeVehicle(app, 'wagon', { nickname: 'Renamed' });
  expect(await call(app, garage)).toMatchObject({
    vehicles: [
      { id: 'wagon', nickname: 'Renamed', tint: 0 },
      { id: 'truck', tint: 1 },
    ],
    documents: [{ id: 'policy' }],
  });
});

test('deleting a vehicle takes its papers, history and files, and leaves the license and other vehicles', async () => {
  const app = await twoVehicles();
  const [card, receipt, front] = [await sealPhoto(app), await sealPhoto(app), await sealPhoto(app)];
  await storeDocument(app, 'policy', { images: [card] });
  await storeDocument(app, 'license', { type: 'license', images: [{ ...front, side: 'front' }] });
  await storeDocument(app, 'truck policy', { vehicleId: 'truck' });
  await app.vault.write((sql) => saveService(sql, service('oil', { receipts: [receipt] })));

  await call(app, deleteVehicle, 'wagon');

  const left = await call(app, garage);
  expect(ids(left.vehicles)).toEqual(['truck']);
  expect(ids(left.documents).sort()).toEqual(['license', 'truck policy']);
  expect(await app.vault.read((sql) => listServices(sql, 'wagon'))).toEqual([]);
  expect(ids(await app.vault.read((sql) => listImages(sql, 'documentId')))).toEqual([front.id]);
  const isOnDisk = ({ id }) => fileNames(app.phone.folder).some((name) => name.includes(id));
  expect([card, receipt, front].map(isOnDisk)).toEqual([false, false, true]);
});

test('an archived vehicle leaves the list with its records kept, and can be brought back', async () => {
  const app = await twoVehicles();
  await storeDocument(app, 'policy');
  await call(app, setArchived, { id: 'wagon', archived: true });
  await storeVehicle(app, 'wagon', { nickname: 'Sold' });
  expect(ids(await app.vault.read((sql) => listVehicles(sql)))).toEqual(['truck']);
  expect(ids((await call(app, garage)).documents)).toEqual(['policy']);

  await call(app, setArchived, { id: 'wagon', archived: false });
  expect(ids(await app.vault.read((sql) => listVehicles(sql)))).toEqual(['wagon', 'truck']);
});

test.each([
  ['convert', 80_467],
  ['relabel', 50_000],
])('changing the unit with "%s" makes 50,000 mi read %d km, also when saved twice', async (unitChange, expected) => {
  const app = await twoVehicles();
  await app.vault.write((sql) => saveService(sql, service('oil')));
  await app.vault.write((sql) => saveService(sql, service('truck oil', { vehicleId: 'truck' })));
  await storeVehicle(app, 'wagon', { unit: 'km', unitChange });
  await storeVehicle(app, 'wagon', { unit: 'km', unitChange });
  expect(await call(app, vehicleFormApi.endpoints.vehicleFormStart, { vehicleId: 'wagon' })).toMatchObject({
    unit: 'km',
    history: { mileage: expected },
  });
  expect(await app.vault.read((sql) => currentMileage(sql, 'truck'))).toBe(50_000);
});

test('the unit in Settings is the default for new vehicles only', async () => {
  const app = await twoVehicles();
  await app.vault.write((sql) => changeSettings(sql, { unit: 'km' }));
  const unitFor = async (params) => (await call(app, vehicleFormApi.endpoints.vehicleFormStart, params)).unit;
  expect([await unitFor({}), await unitFor({ vehicleId: 'wagon' })]).toEqual(['km', 'mi']);
});
