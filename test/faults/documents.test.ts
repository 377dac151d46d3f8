import { documentsApi } from '@/src/features/documents/application/documentsApi';

import { call, sealPhoto, storeDocument, storeVehicle } from '../features/vehicles/garageSteps';
import { MARK } from './leaks';
import { sweep } from './sweep';

const storeWithPhoto = async (app, id, details = {}) =>
  storeDocument(app, id, { number: MARK, claimsPhone: MARK, images: [await sealPhoto(app)], ...details });

async function arrange(app) {
  await storeVehicle(app, 'wagon');
  await storeWithPhoto(app, 'policy');
}

sweep('add a document with an image', {
  arrange,
  act: (app) => storeWithPhoto(app, 'permit', { type: 'other', title: MARK }),
});

sweep('replace a document’s image', { arrange, act: (app) => storeWithPhoto(app, 'policy', { issuer: MARK }) });

sweep('renew a document', { arrange, act: (app) => storeWithPhoto(app, 'renewal', { startsOn: '2027-03-15' }) });

sweep('delete a document', { arrange, act: (app) => call(app, documentsApi.endpoints.deleteDocument, 'policy') });
