import { saveService } from '@/src/features/maintenance/data/serviceRepository';
import { vehiclesApi } from '@/src/features/vehicles/application/vehiclesApi';

import { call, sealPhoto, service, storeDocument, storeVehicle } from '../features/vehicles/garageSteps';
import { MARK } from './leaks';
import { sweep } from './sweep';

async function arrange(app) {
  await storeVehicle(app, 'wagon');
  await storeDocument(app, 'policy', { number: MARK, images: [await sealPhoto(app)] });
  const receipts = [await sealPhoto(app)];
  await app.vault.write((sql) => saveService(sql, service('oil', { notes: MARK, receipts })));
}

sweep('add a vehicle', { arrange, act: (app) => storeVehicle(app, 'truck', { nickname: MARK, vin: MARK }) });

sweep('convert a vehicle’s unit', {
  arrange,
  act: (app) => storeVehicle(app, 'wagon', { unit: 'km', unitChange: 'convert' }),
});

sweep('archive a vehicle', {
  arrange,
  act: (app) => call(app, vehiclesApi.endpoints.setArchived, { id: 'wagon', archived: true }),
});

sweep('delete a vehicle', { arrange, act: (app) => call(app, vehiclesApi.endpoints.deleteVehicle, 'wagon') });
