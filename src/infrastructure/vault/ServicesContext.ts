import { createContext, use, useSyncExternalStore } from 'react';

import type { Services } from './Services';
import type { SessionState } from './VaultSession';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Only screens behind the lock can reach the vault');
  return services;
}

export function useSessionState(): SessionState {
  const { state } = useServices().session;
  return useSyncExternalStore(state.subscribe, state.get);
}
