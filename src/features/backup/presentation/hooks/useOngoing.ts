import { useSyncExternalStore } from 'react';

import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { ongoingOf } from '../../application/Ongoing';

export function useOngoing() {
  const { state, ...actions } = ongoingOf(useServices());
  return { ...useSyncExternalStore(state.subscribe, state.get), ...actions };
}
