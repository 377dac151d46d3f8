import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppPresence } from '../system';

const presenceOf = (status: AppStateStatus): AppPresence =>
  status === 'active' || status === 'background' ? status : 'inactive';

export const lifecycle: AppLifecycle = {
  current: () => presenceOf(AppState.currentState),

  onChange(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(presenceOf(status)));
    return () => subscription.remove();
  },
};
