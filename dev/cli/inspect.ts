import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { ProblemError, rootMessage } from '@/src/shared/problem';

import { inspectHistory } from './inspectHistory';
import { inspectLicense } from './inspectLicense';

/** Gives what is printed as JSON. */
type Inspector = (file: string) => Promise<unknown>;

const INSPECTORS = new Map<string, Inspector>([
  ['license', inspectLicense],
  ['history', inspectHistory],
]);

const { t } = createLocalizer({ languages: ['en'], region: 'US', currency: null, uses24HourClock: null }, 'en');

async function inspect([kind = '', file]: string[]) {
  const inspector = INSPECTORS.get(kind);
  if (!inspector || !file) throw new Error(`Usage: npm run -s inspect -- ${[...INSPECTORS.keys()].join('|')} FILE`);
  console.log(JSON.stringify(await inspector(file), null, 2));
}

inspect(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof ProblemError ? t(error.key, error.values) : rootMessage(error));
  process.exitCode = 1;
});
