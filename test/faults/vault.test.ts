import { MIGRATIONS } from '@/src/infrastructure/database/migrate';

import { rebuildOfVehicles, storePaperedVehicle } from '../support/vaultRows';
import { sweep } from './sweep';

async function open({ session }) {
  const state = await session.open();
  if (state.status !== 'open') throw new Error(state.trouble);
}

const arrange = (app) => storePaperedVehicle(app, 'wagon');

sweep('first run', { act: open });

sweep('migration', { arrange, migrations: [...MIGRATIONS, rebuildOfVehicles(MIGRATIONS[0])], act: open });

sweep('fresh start', { arrange, act: ({ session }) => session.erase() });
