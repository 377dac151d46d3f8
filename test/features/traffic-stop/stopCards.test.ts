import { saveDocument } from '@/src/features/documents/data/documentRepository';
import { selectStop, stopCards } from '@/src/features/traffic-stop/domain/stopCards';
import { readGarage } from '@/src/features/vehicles/data/garageRepository';
import { setArchived } from '@/src/features/vehicles/data/vehicleRepository';
import { openTestVault } from '@/test/support/testVault';
import { storePaperedVehicle } from '@/test/support/vaultRows';

let app;
beforeEach(async () => {
  app = await openTestVault();
});

const save = (id, type, details = {}) =>
  app.vault.write((sql) => saveDocument(sql, { id, type, vehicleId: 'wagon', ...details }, app.device.clock.now()));
const readStop = async (vehicleId?) => selectStop(await app.vault.read(readGarage), vehicleId);
const shown = async (vehicleId?, day = '2026-03-10') =>
  stopCards((await readStop(vehicleId)).papers, day).map(({ id }) => id);

test('without a vehicle a stop shows the license, or nothing', async () => {
  expect(await shown()).toEqual([]);
  await save('license', 'license');
  expect(await shown()).toEqual(['license']);
});

test('there is a choice only between several vehicles that are in use', async () => {
  await storePaperedVehicle(app, 'wagon');
  await storePaperedVehicle(app, 'truck');
  expect((await readStop()).choices.map(({ id }) => id)).toEqual(['wagon', 'truck']);

  await app.vault.write((sql) => setArchived(sql, { id: 'wagon', archived: true }, new Date()));
  expect(await shown()).toEqual(['truck-insurance']);
});

test('nothing of another vehicle is selected, and further kinds show only if the driver said so', async () => {
  const image = await storePaperedVehicle(app, 'wagon');
  await storePaperedVehicle(app, 'truck');
  await save('inspection', 'inspection', { showAtStop: true });
  await save('roadside', 'roadside');
  await save('registration', 'registration');
  await save('license', 'license');

  const { papers } = await readStop('wagon');
  expect(JSON.stringify(papers)).not.toContain('truck');
  expect(stopCards(papers, '2026-03-10')).toMatchObject([
    { id: 'license', images: [] },
    { id: 'registration', images: [] },
    { id: 'wagon-insurance', images: [image] },
    { id: 'inspection', images: [] },
  ]);
});

test('an early renewal takes over on the day it starts', async () => {
  await storePaperedVehicle(app, 'wagon');
  await save('renewal', 'insurance', { seriesId: 'wagon-insurance', startsOn: '2026-03-24' });
  expect(await shown('wagon', '2026-03-23')).toEqual(['wagon-insurance']);
  expect(await shown('wagon', '2026-03-24')).toEqual(['renewal']);
});
