import fs from 'node:fs';
import path from 'node:path';

/** Every file in a phone's folder, named like `cache/Print/a.pdf`. */
export function filesUnder(folder: string): { name: string; bytes: Buffer }[] {
  if (!fs.existsSync(folder)) return [];
  return fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).flatMap((name) => {
    try {
      return [{ name: name.replaceAll(path.sep, '/'), bytes: fs.readFileSync(path.join(folder, name)) }];
    } catch (error) {
      // A folder, or a file that the running app has just removed.
      if (['EISDIR', 'ENOENT'].includes((error as NodeJS.ErrnoException).code!)) return [];
      throw error;
    }
  });
}
