import { backUp, restore, rowsIn, savedFiles, tryBackup, withoutKeyStretching } from '../features/backup/backupSteps';
import { openTestVault } from '../support/testVault';
import { storePaperedVehicle } from '../support/vaultRows';
import { MARK } from './leaks';
import { sweep } from './sweep';

withoutKeyStretching();

const passphrase = `${MARK} passphrase`;

// The sweep judges the vault, and takes any rejection for a reported failure. The copies are judged here.
const copiesCalledSaved = [];

afterEach(() => {
  const wholeFiles = 'SELECT count(content) AS files FROM backup_files JOIN images ON id = image_id';
  for (const bytes of copiesCalledSaved.splice(0))
    expect(rowsIn(bytes, wholeFiles, passphrase)).toEqual([{ files: 2 }]);
});

sweep('back up', {
  arrange: (app) => storePaperedVehicle(app, 'wagon'),
  async act(app) {
    const { saved, problem } = await tryBackup(app, passphrase);
    if (saved) copiesCalledSaved.push(savedFiles(app)[0]?.bytes);
    if (problem) throw new Error(problem.key);
  },
});

sweep('restore', {
  async arrange(app) {
    const other = await openTestVault();
    await storePaperedVehicle(other, 'truck');
    await storePaperedVehicle(app, 'wagon');
    return backUp(other, passphrase);
  },
  async act(app, bytes) {
    const { problem } = await restore(app, bytes, { passphrase });
    if (problem) throw new Error(problem.key);
  },
});
