import { entriesApi } from '@/src/features/maintenance/application/entriesApi';
import { schedulesApi } from '@/src/features/maintenance/application/schedulesApi';
import { saveService } from '@/src/features/maintenance/data/serviceRepository';

import { fillUp, schedule, sealReceipt, service, storeLog } from '../features/maintenance/log';
import { MARK } from './leaks';
import { sweep } from './sweep';

const READING = fillUp('2026-02-01', 52_000, 11.5, { note: MARK });
const SERVICE = service('2026-01-01', 51_000, MARK, { shop: MARK, notes: MARK });
const SCHEDULE = schedule({ serviceType: MARK });

async function arrange(app) {
  await storeLog(app, { readings: [READING], schedules: [SCHEDULE] });
  const receipt = await sealReceipt(app, MARK);
  await app.vault.write((sql) => saveService(sql, { ...SERVICE, receipts: [receipt] }));
}

const ENDPOINTS = { ...entriesApi.endpoints, ...schedulesApi.endpoints };
const send = ({ store }, endpoint, argument) => store.dispatch(ENDPOINTS[endpoint].initiate(argument)).unwrap();

sweep('edit a reading', { arrange, act: (app) => send(app, 'saveReading', { ...READING, odometer: 52_100 }) });
sweep('delete a reading', { arrange, act: (app) => send(app, 'deleteReading', READING.id) });
sweep('edit a schedule', { arrange, act: (app) => send(app, 'saveSchedule', { ...SCHEDULE, everyMonths: 12 }) });
sweep('delete a schedule', { arrange, act: (app) => send(app, 'deleteSchedule', SCHEDULE.id) });
sweep('delete a service', { arrange, act: (app) => send(app, 'deleteService', SERVICE.id) });

sweep('edit a service and replace its receipt', {
  arrange,
  act: async (app) =>
    send(app, 'saveService', { ...SERVICE, costMinor: 8450, receipts: [await sealReceipt(app, `${MARK} again`)] }),
});
