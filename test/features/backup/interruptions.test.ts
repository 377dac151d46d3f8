import { createBackupFlow } from '@/src/features/backup/application/BackupFlow';
import { ongoingOf } from '@/src/features/backup/application/Ongoing';
import { createRestoreFlow } from '@/src/features/backup/application/RestoreFlow';
import { takeUnfinished } from '@/src/features/backup/application/unfinishedMark';
import { readSettings } from '@/src/features/settings/data/settingsRepository';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { faultyDevice } from '../../faults/faultyDevice';
import { stateAfterRelaunch } from '../../faults/vaultState';
import { openTestVault } from '../../support/testVault';
import { storePaperedVehicle } from '../../support/vaultRows';
import { vaultState } from '../../support/vaultState';
import { backUp, cachedFiles, onceAt, PASSPHRASE, savedFiles, withoutKeyStretching } from './backupSteps';
import { openFullVault } from './fullVault';

withoutKeyStretching();

const midway = ({ percent }) => percent > 30;

/** A vault with records, on a device that can be killed. */
async function openMortalApp() {
  const { phone, controls } = await openFullVault();
  phone.relaunch();
  const { device, arm } = faultyDevice(phone);
  const session = createVaultSession(device);
  const { vault } = await session.open();
  return { phone, controls, device, session, before: await vaultState(vault), kill: () => arm('kill', 0) };
}

const PREPARE = {
  async backup(app) {
    const flow = createBackupFlow(app);
    return { flow, work: () => flow.make(PASSPHRASE) };
  },
  async restore(app) {
    const other = await openTestVault();
    for (const id of ['truck', 'van']) await storePaperedVehicle(other, id);
    const flow = createRestoreFlow(app);
    app.controls.queueFile('old.glovekeep', await backUp(other));
    await flow.pick();
    await flow.open(PASSPHRASE);
    return { flow, work: () => flow.restore(async () => true) };
  },
};

describe.each(['backup', 'restore'])('midway through a %s', (kind) => {
  async function interrupted(interrupt) {
    const app = await openMortalApp();
    const { flow, work } = await PREPARE[kind](app);
    await Promise.all([onceAt(flow, midway, () => interrupt(app, flow)), work()]);
    return { ...app, flow, work };
  }

  test('a lock says so, changes nothing and allows another try', async () => {
    const { flow, work, session, before } = await interrupted((app) => app.session.close());
    expect(flow.state.get().problem.key).toBe('problems.locked');
    expect(await vaultState((await session.open()).vault)).toEqual(before);
    await work();
    expect(flow.state.get().problem).toBeNull();
  });

  test('full storage says so and changes nothing', async () => {
    const { flow, phone, before } = await interrupted((app) => app.controls.setStorageFull(true));
    expect(flow.state.get().problem.key).toBe('problems.storageFull');
    expect(await stateAfterRelaunch(phone)).toEqual(before);
  });

  test('closing the sheet leaves no trace', async () => {
    const app = await interrupted((_, flow) => flow.end());
    expect(cachedFiles(app)).toEqual([]);
    expect(await takeUnfinished(app.device)).toBeNull();
    expect(await stateAfterRelaunch(app.phone)).toEqual(app.before);
  });

  test('the death of the app is reported at the next launch, once', async () => {
    const { phone, before } = await interrupted((app) => app.kill());
    expect(await stateAfterRelaunch(phone)).toEqual(before);
    expect([await takeUnfinished(phone.device), await takeUnfinished(phone.device)]).toEqual([kind, null]);
  });
});

test('a restore that died just after its switch is not reported as unfinished', async () => {
  const app = await openMortalApp();
  const { work } = await PREPARE.restore(app);
  app.session.state.subscribe(app.kill);
  await work();
  expect(await takeUnfinished(app.phone.relaunch())).toBeNull();
  expect((await stateAfterRelaunch(app.phone)).tables.vehicles).toHaveLength(2);
});

test('a lock behind the folder picker still saves the copy, and the date follows the next unlock', async () => {
  const app = await openFullVault();
  const flow = createBackupFlow(app);
  await flow.make(PASSPHRASE);
  app.device.filePicker.pickFolder = () => app.session.close().then(() => 'file:///storage/Downloads');
  const saving = flow.save();
  await new Promise((resolve) => flow.state.subscribe(() => flow.state.get().saved && resolve(null)));
  expect([app.session.state.get().status, savedFiles(app).length]).toEqual(['closed', 1]);

  const { vault } = await app.session.open();
  await saving;
  expect((await vault.read(readSettings)).lastBackupAt).toBe(app.device.clock.now().toISOString());
});

test('a lock puts the sheet away, and erasing the vault ends its backup', async () => {
  const app = await openFullVault();
  const { state, begin } = ongoingOf(app);
  const flow = createBackupFlow(app);
  begin(flow);
  await flow.make(PASSPHRASE);
  await app.session.close();
  await app.session.open();
  expect(state.get()).toEqual({ flow, shown: false, cutShort: null });

  await app.session.erase();
  expect(state.get().flow).toBeNull();
  expect(cachedFiles(app)).toEqual([]);
});
