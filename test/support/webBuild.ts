import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { DEV_PROJECT, spawnExpo } from '@/dev/cli/expo';

const ROOT = path.dirname(DEV_PROJECT);
const BUILDS = path.join(DEV_PROJECT, 'dist');
const SOURCES = [
  'app',
  'assets',
  'components',
  'dev',
  'src',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

function sourceFiles(entry: string): string[] {
  if (fs.statSync(entry).isFile()) return [entry];
  const names = fs.readdirSync(entry).filter((name) => !/^(\.|dist$|node_modules$)/.test(name));
  return names.flatMap((name) => sourceFiles(path.join(entry, name)));
}

function fingerprint(): string {
  const hash = createHash('sha1');
  const files = SOURCES.flatMap((entry) => sourceFiles(path.join(ROOT, entry)));
  for (const file of files) hash.update(file).update(fs.readFileSync(file));
  return hash.digest('hex').slice(0, 12);
}

/** Makes a production web build of the Expo project in a folder. */
export async function exportForWeb(project: string, output: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', output], { cwd: project });
  const [[code], ...logs] = await Promise.all([once(expo, 'exit'), text(expo.stdout!), text(expo.stderr!)]);
  if (code !== 0) throw new Error(`The web build failed:\n${logs.join('\n')}`);
}

/** Gives the folder of the dev phone's production build, which is made again only when a source has changed. */
export async function buildDevPhone(): Promise<string> {
  const build = path.join(BUILDS, fingerprint());
  if (!fs.existsSync(build)) {
    fs.rmSync(BUILDS, { recursive: true, force: true });
    await exportForWeb(DEV_PROJECT, `${build}.partial`);
    fs.renameSync(`${build}.partial`, build);
  }
  return build;
}
