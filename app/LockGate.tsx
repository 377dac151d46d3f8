import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createLock } from '@/src/features/lock/application/Lock';
import { LockContext } from '@/src/features/lock/presentation/hooks/useLock';
import { LockScreen } from '@/src/features/lock/presentation/screens/LockScreen';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';

const loadVaultCode = () => import('./VaultRoot');

/** Shows the lock screen first, and loads the rest of the app while the phone's prompt is up. */
export function LockGate() {
  const device = useDevice();
  const [lock] = useState(() => createLock(device));
  const unlocked = useSyncExternalStore(lock.state.subscribe, lock.state.get) === 'unlocked';
  const [code, setCode] = useState<Awaited<ReturnType<typeof loadVaultCode>>>();

  useEffect(() => {
    void hideAsync();
    void loadVaultCode().then(setCode);
    return lock.watch();
  }, [lock]);

  return (
    <LockContext value={lock}>
      {(!unlocked || !code) && <LockScreen />}
      {code && <code.VaultRoot unlocked={unlocked} />}
    </LockContext>
  );
}
