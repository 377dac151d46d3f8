import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from '../system';

const hasScreenLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

let isPrompting = false;

export const authenticator: Authenticator = {
  hasScreenLock,

  async authenticate({ message, cancelLabel }) {
    if (isPrompting) return 'refused';
    isPrompting = true;
    try {
      const { success } = await authenticateAsync({ promptMessage: message, cancelLabel });
      if (success) return 'approved';
      // The error codes differ by platform, and iOS's "not_enrolled" speaks only of biometrics.
      return (await hasScreenLock()) ? 'refused' : 'noScreenLock';
    } finally {
      isPrompting = false;
    }
  },
};
