import { useEffect } from 'react';

import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { useServices } from '@/src/infrastructure/vault/ServicesContext';
import { ignore } from '@/src/shared/queue';

export function useHousekeeping() {
  const { device, session } = useServices();
  useEffect(() => {
    const lastUnlockAt = device.clock.now().toISOString();
    session.tidy().catch(ignore);
    // A full disk must not keep the driver from showing papers.
    session
      .vault()
      .then((vault) => vault.write((sql) => changeSettings(sql, { lastUnlockAt })))
      .catch(ignore);
  }, [device, session]);
}
