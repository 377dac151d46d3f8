import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { RouteMemoryContext } from '@/src/infrastructure/navigation/useRouteMemory';
import { scheduleIdleTasks } from '@/src/infrastructure/scheduling/scheduleIdleTasks';
import { ServicesContext } from '@/src/infrastructure/vault/ServicesContext';

import { VAULT_MODULES } from './preload/vaultModules';
import { createRuntime } from './runtime';
import { UnlockedApp } from './UnlockedApp';

/** Holds what outlives a lock. Everything that draws is unmounted while locked. */
export function VaultRoot({ unlocked }: { unlocked: boolean }) {
  const device = useDevice();
  const [{ services, store, memory }] = useState(() => createRuntime(device));

  // Runs while the authentication prompt is open.
  useEffect(() => scheduleIdleTasks(VAULT_MODULES), []);

  useEffect(() => {
    if (!unlocked) return;
    void services.session.open();
    return () => {
      memory.noteLock();
      void services.session.close();
    };
  }, [unlocked, services, memory]);

  if (!unlocked) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <RouteMemoryContext value={memory}>
          <UnlockedApp />
        </RouteMemoryContext>
      </Provider>
    </ServicesContext>
  );
}
