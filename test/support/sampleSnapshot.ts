import fs from 'node:fs';
import path from 'node:path';

/** Loading the sample garage takes seconds, so tests share a copy of the phone's folder for each build and day. */
export function sampleSnapshot(build: string, day: string) {
  const snapshot = path.join(`${build}.samples`, day);
  return {
    restoreTo(phoneFolder: string): boolean {
      if (!fs.existsSync(snapshot)) return false;
      fs.cpSync(snapshot, phoneFolder, { recursive: true });
      return true;
    },
    takeFrom(phoneFolder: string): void {
      const partial = `${snapshot}.${process.pid}`;
      fs.cpSync(phoneFolder, partial, { recursive: true });
      try {
        fs.renameSync(partial, snapshot);
      } catch (error) {
        // Another worker may have been quicker.
        if (!fs.existsSync(snapshot)) throw error;
      }
    },
  };
}
