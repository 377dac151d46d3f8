import { useAuthenticate } from '@/src/features/lock/presentation/hooks/useLock';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';

import { createBackupFlow } from '../../application/BackupFlow';
import { ongoingOf } from '../../application/Ongoing';
import { createRestoreFlow } from '../../application/RestoreFlow';

export function useBegin() {
  const services = useServices();
  const authenticate = useAuthenticate();
  return {
    async backup() {
      if (await authenticate('backup.prompt')) ongoingOf(services).begin(createBackupFlow(services));
    },
    restore: () => ongoingOf(services).begin(createRestoreFlow(services)),
  };
}
