import type { AppPresence, Authenticator } from '@/src/infrastructure/device/system';

import type { Lifecycle } from './lifecycle';
import type { PhoneStore } from './phoneState';

export function createAuthenticator(
  store: PhoneStore,
  { lifecycle, setPresence }: Lifecycle,
  ask: (message: string) => Promise<boolean>,
): Authenticator {
  let isPrompting = false;
  const shift = (from: AppPresence, to: AppPresence) => {
    if (lifecycle.current() === from) setPresence(to);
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
