import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Writes whole XML files, keyed by their path below android/app/src. */
export const withAndroidXmlFiles: ConfigPlugin<Record<string, string>> = (config, files) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, xml] of Object.entries(files)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);
