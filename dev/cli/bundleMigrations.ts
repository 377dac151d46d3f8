// Gathers drizzle-kit's SQL files into one JSON file, since a phone has no folder to read them from.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = join(__dirname, '../../src/infrastructure/database/migrations');
const scripts = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(join(folder, name), 'utf8'));

writeFileSync(join(folder, 'bundled.json'), `${JSON.stringify(scripts, null, 2)}\n`);
