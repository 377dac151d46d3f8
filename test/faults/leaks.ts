import { filesUnder } from '../support/filesUnder';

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

export const fileNames = (folder) => filesUnder(folder).map(({ name }) => name);

/** A file that was handed to the share sheet is the one place where plaintext may stay. */
export const leakingFiles = (phoneFolder, secrets = [MARK]) =>
  filesUnder(phoneFolder)
    .filter(
      ({ name, bytes }) => !name.startsWith('cache/Outbox/') && (holdsAny(name, secrets) || holdsAny(bytes, secrets)),
    )
    .map(({ name }) => name);
