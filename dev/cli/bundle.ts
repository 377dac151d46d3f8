// Bundles the phone entry into dist/, which catches imports that only a browser accepts.
import path from 'node:path';

import { DEV_PROJECT, spawnExpo } from './expo';

spawnExpo(['export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  cwd: path.dirname(DEV_PROJECT),
  stdio: 'inherit',
}).on('exit', (code) => (process.exitCode = code ?? 1));
