import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

/** Put this in the text and image payloads of a flow under test. */
export const MARK = 'ZQXJ-PRIVATE-MARK';

/** The bytes themselves, and their base64 at each of the three alignments. */
function spellings(secret) {
  const bytes = Buffer.from(secret);
  const aligned = [0, 1, 2].map((skip) => bytes.subarray(skip, skip + Math.floor((bytes.length - skip) / 3) * 3));
  return [bytes, ...aligned.map((part) => Buffer.from(part.toString('base64')))];
}

export const holdsAny = (content, secrets = [MARK]) =>
  secrets.flatMap(spellings).some((spelling) => Buffer.from(content).includes(spelling));

export const filesUnder = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(path.join(folder, name), { throwIfNoEntry: false })?.isFile())
    .map((name) => name.replaceAll(path.sep, '/'));

/** A file that was handed to the share sheet is the one place where plaintext may stay. */
export const leakingFiles = (phoneFolder, secrets = [MARK]) =>
  filesUnder(phoneFolder).filter(
    (name) =>
      !name.startsWith('cache/Outbox/') &&
      (holdsAny(name, secrets) || holdsAny(readFileSync(path.join(phoneFolder, name)), secrets)),
  );
