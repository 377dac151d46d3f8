import { sweepAtLaunch } from '@/src/features/images/application/recoveredPhotos';
import type { Device } from '@/src/infrastructure/device/Device';
import { createRouteMemory } from '@/src/infrastructure/navigation/RouteMemory';
import { vaultApi } from '@/src/infrastructure/store/vaultApi';
import { createVaultSession } from '@/src/infrastructure/vault/VaultSession';

import { stackScreens } from './navigation/screens';
import { createStore } from './store';

export function createRuntime(device: Device) {
  const session = createVaultSession(device);
  const services = { device, session };
  const store = createStore(services);
  const memory = createRouteMemory((routeName) => stackScreens.find(({ name }) => name === routeName)?.resumeLabel);
  let vaultId: string | undefined;

  sweepAtLaunch(device);
  session.state.subscribe(() => {
    const state = session.state.get();
    const isAnotherVault = state.status === 'open' && vaultId !== undefined && state.vault.id !== vaultId;
    if (state.status !== 'open' || isAnotherVault) store.dispatch(vaultApi.util.resetApiState());
    if (isAnotherVault) memory.clear();
    if (state.status === 'open') vaultId = state.vault.id;
  });

  return { services, store, memory };
}
