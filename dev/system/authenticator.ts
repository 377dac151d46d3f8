import type { AppPresence, Authenticator } from '@/src/infrastructure/device/system';

import type { Observable } from './observable';
import type { PhoneStore } from './phoneState';

export function createAuthenticator(
  store: PhoneStore,
  app: Observable<{ presence: AppPresence }>,
  ask: (message: string) => Promise<boolean>,
): Authenticator {
  let isPrompting = false;
  const shift = (from: AppPresence, presence: AppPresence) => {
    if (app.get().presence === from) app.update({ presence });
  };

  return {
    hasScreenLock: async () => store.get().hasScreenLock,
    async authenticate({ message }) {
      if (!store.get().hasScreenLock) return 'noScreenLock';
      if (isPrompting) return 'refused';
      isPrompting = true;
      // Face ID makes an app inactive while it shows.
      shift('active', 'inactive');
      const isApproved = await ask(message);
      isPrompting = false;
      shift('inactive', 'active');
      return isApproved ? 'approved' : 'refused';
    },
  };
}
