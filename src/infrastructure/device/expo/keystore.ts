import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import type { Keystore } from '../storage';

// `requireAuthentication` would shut out PIN-only phones, and lose the key when a fingerprint is added.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  get: (alias) => getItemAsync(alias, OPTIONS),
  set: (alias, value) => setItemAsync(alias, value, OPTIONS),
  remove: (alias) => deleteItemAsync(alias, OPTIONS),
};
