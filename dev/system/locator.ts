import type { Locator, Position } from '@/src/infrastructure/device/system';

import type { Permissions } from './permissions';
import type { PhoneStore } from './phoneState';

/** A street corner in Oakland, California. */
export const PHONE_POSITION: Position = { latitude: 37.80437, longitude: -122.27111 };

export const createLocator = (store: PhoneStore, permissions: Permissions): Locator => ({
  requestPermission: () => permissions.request('location'),
  async watch(onFix) {
    if (!permissions.check('location').granted) throw new Error('Not authorized to use location services');
    if (store.get().gps === 'off') throw new Error('Location services are disabled');
    const fix = store.get().gps === 'answers' ? setTimeout(() => onFix(PHONE_POSITION), 50) : undefined;
    return () => clearTimeout(fix);
  },
});
