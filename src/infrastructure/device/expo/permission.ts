import type { PermissionResponse } from 'expo';

import type { Permission } from '../system';

/** Reads `status`, since Android reports `granted` even for notifications that were switched off in Settings. */
export const toPermission = ({ status, canAskAgain }: PermissionResponse): Permission => ({
  granted: status === 'granted',
  canAskAgain,
});
