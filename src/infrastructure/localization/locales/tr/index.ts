import { accidents } from './accidents';
import { backup } from './backup';
import { common } from './common';
import { diagrams } from './diagrams';
import { documents } from './documents';
import { help } from './help';
import { history } from './history';
import { images } from './images';
import { lock } from './lock';
import { maintenance } from './maintenance';
import { pdf } from './pdf';
import { problems } from './problems';
import { reminders } from './reminders';
import { report } from './report';
import { scanning } from './scanning';
import { search } from './search';
import { settings } from './settings';
import { shell } from './shell';
import { trafficStop } from './trafficStop';
import { transfer } from './transfer';
import { vehicles } from './vehicles';

export const tr = {
  accidents,
  backup,
  common,
  diagrams,
  documents,
  help,
  history,
  images,
  lock,
  maintenance,
  pdf,
  problems,
  reminders,
  report,
  scanning,
  search,
  settings,
  shell,
  trafficStop,
  transfer,
  vehicles,
};
