import type { AppLifecycle, AppPresence } from '@/src/infrastructure/device/system';
import { createObservable } from '@/src/shared/observable';

export function createLifecycle() {
  let presence = createObservable<AppPresence>('active');
  const lifecycle: AppLifecycle = {
    current: () => presence.get(),
    onChange: (listener) => presence.subscribe(() => listener(presence.get())),
  };
  return {
    lifecycle,
    setPresence: (to: AppPresence) => presence.set(to),
    restart: () => void (presence = createObservable<AppPresence>('active')),
  };
}

export type Lifecycle = ReturnType<typeof createLifecycle>;
