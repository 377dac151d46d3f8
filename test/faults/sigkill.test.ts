import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';

import { freshPhone, openTestVault } from '../support/testVault';
import { storePaperedVehicle } from '../support/vaultRows';
import { stateAfterRelaunch } from './vaultState';

test('a process that is really killed while saving leaves the old state', async () => {
  const template = await openTestVault();
  await storePaperedVehicle(template, 'wagon');
  const before = await stateAfterRelaunch(template.phone);

  async function runWriter(killAt) {
    const phone = freshPhone();
    cpSync(template.phone.folder, phone.folder, { recursive: true });
    const child = spawnSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('./killedWriter'), phone.folder, killAt],
      { encoding: 'utf8' },
    );
    return { child, state: await stateAfterRelaunch(phone) };
  }

  const unharmed = await runWriter(-1);
  expect(unharmed.state.tables.vehicles).toHaveLength(2);
  const calls = JSON.parse(unharmed.child.stdout);
  const points = [calls.indexOf('files.write'), calls.indexOf('connection.exec'), calls.length - 3, calls.length - 1];

  for (const killAt of points) {
    const { child, state } = await runWriter(killAt);
    expect(child.status).not.toBe(0);
    expect(child.stdout + child.stderr).toBe('');
    expect(state).toEqual(before);
  }
  process.stdout.write(`SIGKILL: ${points.length} fault points\n`);
}, 120_000);
