import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { XML } from 'expo/config-plugins';

export const ROOT = join(__dirname, '../..');
const EXPO = join(ROOT, 'node_modules/expo');

const runExpo = (cwd, tool, ...args) =>
  execFileSync(process.execPath, [join(EXPO, 'bin', tool), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** Generates both native projects in a temporary folder, from the template inside the expo package. */
export function prebuild() {
  const folder = mkdtempSync(join(tmpdir(), 'glovekeep-prebuild-'));
  for (const name of ['package.json', 'app.config.ts']) copyFileSync(join(ROOT, name), join(folder, name));
  for (const name of ['node_modules', 'assets', 'plugins', 'src']) {
    symlinkSync(join(ROOT, name), join(folder, name), 'junction');
  }
  runExpo(folder, 'cli', 'prebuild', '--no-install', '--template', join(EXPO, 'template.tgz'));

  const bytes = (path) => readFileSync(join(folder, path));
  const text = (path) => bytes(path).toString();
  return {
    bytes,
    text,
    xml: (path) => XML.parseXMLAsync(text(path)),
    remove: () => rmSync(folder, { recursive: true }),
  };
}

export const linkedModules = (platform) =>
  JSON.parse(runExpo(ROOT, 'autolinking', 'resolve', '--platform', platform, '--json')).modules.map(
    ({ packageName }) => packageName,
  );
