import { cpSync } from 'node:fs';

import { createStore } from '@/app/store';
import { vaultApi } from '@/src/infrastructure/store/vaultApi';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { createTestPhone } from '../support/testPhone';
import { freshPhone, openTestVault } from '../support/testVault';
import { FAULTS, faultyDevice, writesAFile } from './faultyDevice';
import { stateAfterRelaunch } from './vaultState';

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Declares a test that runs a flow with each fault at each of its storage calls, relaunches, and finds the vault
 * wholly old or wholly new (new, if the flow reported success), with no orphan and no `MARK` in the clear.
 *
 * - `arrange(app)` fills the vault once; its result is handed to `act`. Without it the phone is new, and `act` opens it.
 * - `act(app, arranged)` must reject when the flow reports a failure.
 * - `partway(state, {before, after})` asserts on a state in between, for a flow of several commits.
 * - `migrations` stands for an update of the app after `arrange`; `act` then opens the vault.
 */
export function sweep(name, { arrange = undefined, act, partway = undefined, migrations = undefined }) {
  async function attempt(template, flow, fault?, at?) {
    const phone = createTestPhone();
    try {
      cpSync(template.folder, phone.folder, { recursive: true });
      const { device, calls, arm } = faultyDevice(phone);
      const session = createVaultSession(device, migrations);
      const vault = !arrange || migrations ? undefined : (await session.open()).vault;
      const store = createStore({ device, session });
      arm(fault, at);
      const [outcome] = await Promise.allSettled([
        flow({ phone, controls: phone.controls, device, session, vault, store }),
      ]);
      const made = [...calls];
      // Whatever the flow left running dies with the app.
      arm('kill', calls.length);
      store.dispatch(vaultApi.util.resetApiState());
      return { outcome, calls: made, state: await stateAfterRelaunch(phone, migrations) };
    } finally {
      phone.dispose();
    }
  }

  test(`${name}: a fault at any storage call leaves the old state or the new`, async () => {
    const template = freshPhone();
    const arranged = await arrange?.(await openTestVault(template));
    template.relaunch();
    const flow = async (app) => act(app, arranged);
    const { state: before } = await attempt(template, async () => {});
    const { state: after, calls, outcome: faultless } = await attempt(template, flow);
    if (faultless.status === 'rejected') throw faultless.reason;
    expect(calls).not.toEqual([]);

    const points = calls.flatMap((call, at) =>
      FAULTS.filter((fault) => fault !== 'short' || writesAFile(call)).map((fault) => ({ fault, at, call })),
    );
    for (const { fault, at, call } of points) {
      try {
        const { state, outcome } = await attempt(template, flow, fault, at);
        const failed = outcome.status === 'rejected';
        if (same(state, after) || (failed && same(state, before))) continue;
        if (failed && partway) partway(state, { before, after });
        else expect(state).toEqual(after);
      } catch (error) {
        throw new Error(`With "${fault}" at call ${at} (${call}): ${error.message}`, { cause: error });
      }
    }
    process.stdout.write(`${name}: ${points.length} fault points\n`);
  }, 300_000);
}
