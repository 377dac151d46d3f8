import { documentsApi } from '@/src/features/documents/application/documentsApi';
import { sealImage } from '@/src/features/images/application/sealImage';
import { vehicleFormApi } from '@/src/features/vehicles/application/vehicleFormApi';
import { MARK } from '@/test/faults/leaks';
import { makeTestImage } from '@/test/support/testImage';

/** Calls an endpoint as a screen does, and rejects when it fails. */
export const call = ({ store }, endpoint, argument?) =>
  store.dispatch(endpoint.initiate(argument, { forceRefetch: true })).unwrap();

const BLANK_VEHICLE = { nickname: '', make: '', model: '', year: null, plate: MARK, vin: '', unit: 'mi' };

export const storeVehicle = (app, id, details = {}) =>
  call(app, vehicleFormApi.endpoints.storeVehicle, { ...BLANK_VEHICLE, id, ...details });

export const storeDocument = (app, id, details = {}) =>
  call(app, documentsApi.endpoints.storeDocument, {
    id,
    vehicleId: 'wagon',
    type: 'insurance',
    images: [],
    ...details,
  });

export const sealPhoto = async (app) =>
  sealImage(app, await app.controls.pickedImage(makeTestImage({ payload: MARK })));

export const service = (id, details = {}) => ({
  id,
  vehicleId: 'wagon',
  date: '2026-05-01',
  odometer: 50_000,
  costMinor: null,
  currency: 'USD',
  serviceType: 'Oil change',
  shop: '',
  notes: '',
  receipts: [],
  ...details,
});
