import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Spinner } from '@/components/ui/Spinner';
import { BackupHost } from '@/src/features/backup/presentation/components/BackupHost';
import { BrandPage } from '@/src/features/lock/presentation/components/BrandPage';
import { PrivacyCover } from '@/src/features/lock/presentation/components/PrivacyCover';
import { VaultTroubleScreen } from '@/src/features/lock/presentation/screens/VaultTroubleScreen';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';
import { useTheme } from '@/src/infrastructure/theme/useTheme';
import { useSessionState } from '@/src/infrastructure/vault/ServicesContext';

import { RootNavigator } from './navigation/RootNavigator';

export function UnlockedApp() {
  const { scheme, colors } = useTheme();
  const session = useSessionState();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <PrivacyCover>
          <ErrorBoundary>
            <OverlayHost>
              {session.status === 'open' && <OpenVault key={session.vault.id} />}
              {session.status === 'trouble' && <VaultTroubleScreen trouble={session.trouble} />}
              {session.status === 'closed' && <LoadingPage />}
              <BackupHost />
            </OverlayHost>
          </ErrorBoundary>
        </PrivacyCover>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the garage query subscribed, and mounts the navigator once the Vault tab can render its rows. */
function OpenVault() {
  const { isLoading } = useGarageQuery();
  // isLoading turns true again when a failed query is retried, which must not unmount the navigator.
  const [hasSettled, setHasSettled] = useState(false);
  if (!isLoading && !hasSettled) setHasSettled(true);
  return hasSettled ? <RootNavigator /> : <LoadingPage />;
}

function LoadingPage() {
  return (
    <AppThemeProvider scheme="dark">
      <BrandPage>
        <Spinner />
      </BrandPage>
    </AppThemeProvider>
  );
}
