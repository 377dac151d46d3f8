import type { Permission } from '@/src/infrastructure/device/system';

import type { PermissionName, PermissionStatus, PhoneStore } from './phoneState';

/** As on iOS, the system asks once; after that only its settings change the answer. */
export function createPermissions(store: PhoneStore, ask: (name: PermissionName) => Promise<boolean>) {
  const status = (name: PermissionName) => store.get().permissions[name];

  const check = (name: PermissionName): Permission => ({
    granted: status(name) === 'granted',
    canAskAgain: status(name) !== 'denied',
  });

  const set = (name: PermissionName, to: PermissionStatus) =>
    store.update({ permissions: { ...store.get().permissions, [name]: to } });

  async function request(name: PermissionName): Promise<Permission> {
    if (status(name) === 'undetermined') set(name, (await ask(name)) ? 'granted' : 'denied');
    return check(name);
  }

  return { check, set, request };
}

export type Permissions = ReturnType<typeof createPermissions>;
