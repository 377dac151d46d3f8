// Run as a child process: stores a vehicle, and sends itself SIGKILL at the given storage call.
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { createTestPhone } from '../support/testPhone';
import { storePaperedVehicle } from '../support/vaultRows';
import { faultyDevice } from './faultyDevice';

async function main(folder, killAt) {
  const phone = createTestPhone({ folder });
  const { device, calls, arm } = faultyDevice(phone, () => process.kill(process.pid, 'SIGKILL'));
  const { vault } = await createVaultSession(device).open();
  // A cache this small spills changed pages into the file before the commit, so the kill leaves a journal to replay.
  await vault.read((_, connection) => connection.exec('PRAGMA cache_size = 1; PRAGMA cache_spill = 1'));
  arm('kill', Number(killAt));
  await storePaperedVehicle({ device, vault, controls: phone.controls }, 'truck');
  process.stdout.write(JSON.stringify(calls));
}

void main(process.argv[2], process.argv[3]);
