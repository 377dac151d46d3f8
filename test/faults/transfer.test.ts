import { exportHistory } from '@/src/features/transfer/application/exportHistory';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';

import { importFile } from '../features/transfer/steps';
import { storeVehicle } from '../features/vehicles/garageSteps';
import { MARK } from './leaks';
import { sweep } from './sweep';

const HISTORY = `Plate,Date,Odometer (mi),Work,Liters,Cost,Notes
${MARK},2025-03-14,100,Oil change,,80,${MARK}
${MARK},2025-03-15,200,,40,60,${MARK}
NEW,2025-03-16,300,Brakes,,400,${MARK}`;

const importHistory = (app) => importFile(app, HISTORY, { destinations: { '/new': { to: 'new' } } });

sweep('import a history', { arrange: (app) => storeVehicle(app, 'wagon'), act: importHistory });

sweep('export a history', {
  arrange: (app) => storeVehicle(app, 'wagon').then(() => importHistory(app)),
  act: (app) =>
    exportHistory(
      app,
      createLocalizer({ languages: ['en'], region: 'US', currency: null, uses24HourClock: null }, 'en'),
    ),
});
