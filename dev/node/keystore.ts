import fs from 'node:fs';
import path from 'node:path';

import type { Keystore } from '@/src/infrastructure/device/storage';

import type { Disk } from './disk';

/** One plain file for each entry, outside the app's folders. A phone keeps these in secure hardware. */
export function createKeystore(disk: Disk) {
  const folder = path.join(disk.folder, 'keystore');
  const entry = (alias: string) => {
    if (!/^[\w.-]+$/.test(alias)) throw new Error('Invalid key provided to SecureStore');
    return path.join(folder, `${alias}.txt`);
  };

  const keystore: Keystore = {
    get: async (alias) => (fs.existsSync(entry(alias)) ? fs.readFileSync(entry(alias), 'utf8') : null),
    async set(alias, value) {
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(`${entry(alias)}.new`, value);
      fs.renameSync(`${entry(alias)}.new`, entry(alias));
    },
    remove: async (alias) => fs.rmSync(entry(alias), { force: true }),
  };
  return { keystore, loseKeys: () => fs.rmSync(folder, { recursive: true, force: true }) };
}
