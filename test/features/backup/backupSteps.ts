import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from '@signalapp/sqlcipher';

import { createBackupFlow } from '@/src/features/backup/application/BackupFlow';
import { createRestoreFlow } from '@/src/features/backup/application/RestoreFlow';

export const PASSPHRASE = 'correct horse battery';

const STANDARD_ROUNDS = 256_000;

/** SQLCipher takes a fifth of a second to stretch a passphrase. The setting holds for the whole process. */
export function withoutKeyStretching() {
  function setRounds(rounds) {
    const database = new Database(':memory:');
    database.exec(`PRAGMA cipher_default_kdf_iter = ${rounds}`);
    database.close();
  }
  beforeAll(() => setRounds(1));
  afterAll(() => setRounds(STANDARD_ROUNDS));
}

/** Takes a flow through its steps, as far as the first that fails, and gives its state. */
async function walk(flow, ...steps) {
  for (const step of steps) if (!flow.state.get().problem) await step();
  await flow.end();
  return flow.state.get();
}

export function tryBackup(app, passphrase = PASSPHRASE) {
  const flow = createBackupFlow(app);
  app.controls.queueFolder();
  return walk(flow, () => flow.make(passphrase), flow.save);
}

export const savedFiles = ({ phone }) => phone.files().filter(({ name }) => name.startsWith('storage/'));

export const cachedFiles = ({ phone }) => phone.files().filter(({ name }) => name.startsWith('cache/'));

/** Gives the bytes of the copy in the picked folder. */
export async function backUp(app, passphrase = PASSPHRASE) {
  const { problem } = await tryBackup(app, passphrase);
  if (problem) throw new Error(problem.key);
  return savedFiles(app)[0].bytes;
}

export function restore(app, bytes, { passphrase = PASSPHRASE, name = 'old.glovekeep', migrations = undefined } = {}) {
  const flow = createRestoreFlow(app, migrations);
  app.controls.queueFile(name, bytes);
  return walk(
    flow,
    flow.pick,
    () => flow.open(passphrase),
    () => flow.restore(async () => true),
  );
}

/** Opens a file with SQLCipher alone, as docs/backup.md says. Gives what `work` gave, and the file afterwards. */
export function inSqlCipher(bytes, work, passphrase = PASSPHRASE) {
  const folder = mkdtempSync(path.join(tmpdir(), 'glovekeep-'));
  const file = path.join(folder, 'backup');
  writeFileSync(file, bytes);
  const database = new Database(file);
  try {
    database.exec(`PRAGMA key = '${passphrase.replaceAll("'", "''")}'; PRAGMA foreign_keys = OFF`);
    return { result: work(database), bytes: readFileSync(file) };
  } finally {
    database.close();
    rmSync(folder, { recursive: true });
  }
}

export const edited = (bytes, statements) => inSqlCipher(bytes, (database) => database.exec(statements)).bytes;

export const rowsIn = (bytes, query, passphrase?) =>
  inSqlCipher(bytes, (database) => database.prepare(query).all(), passphrase).result;

/** Acts the first time that a flow's progress matches. */
export const onceAt = (flow, matches, act) =>
  new Promise((resolve) => {
    const unsubscribe = flow.state.subscribe(() => {
      const { progress } = flow.state.get();
      if (!progress || !matches(progress)) return;
      unsubscribe();
      resolve(act());
    });
  });
