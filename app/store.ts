import { configureStore } from '@reduxjs/toolkit';

import { vaultApi } from '@/src/infrastructure/store/vaultApi';
import type { Services } from '@/src/infrastructure/vault/Services';

export const createStore = (services: Services) =>
  configureStore({
    reducer: { [vaultApi.reducerPath]: vaultApi.reducer },
    middleware: (defaults) =>
      // The two checks would print records to a development console, and walk every one on each action.
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }).concat(
        vaultApi.middleware,
      ),
    devTools: false,
  });

export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
