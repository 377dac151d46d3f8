import { useState } from 'react';

import { Spinner } from '@/components/ui/Spinner';
import { BrandPage } from '@/src/features/lock/presentation/components/BrandPage';
import { VaultTroubleScreen } from '@/src/features/lock/presentation/screens/VaultTroubleScreen';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';
import { useSessionState } from '@/src/infrastructure/vault/ServicesContext';

import { RootNavigator } from './navigation/RootNavigator';

/** Keeps the garage query subscribed, and mounts the navigator once the Vault tab can render its rows. */
export function SessionContent() {
  const session = useSessionState();
  const { isLoading } = useGarageQuery();
  // isLoading turns true again when a failed query is retried, which must not unmount the navigator.
  const [hasGarageSettled, setHasGarageSettled] = useState(false);
  if (!isLoading && !hasGarageSettled) setHasGarageSettled(true);

  if (session.status === 'trouble') return <VaultTroubleScreen trouble={session.trouble} />;
  if (session.status === 'open' && hasGarageSettled) return <RootNavigator key={session.vault.id} />;
  return (
    <AppThemeProvider scheme="dark">
      <BrandPage>
        <Spinner />
      </BrandPage>
    </AppThemeProvider>
  );
}
