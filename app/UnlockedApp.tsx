import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { BackupHost } from '@/src/features/backup/presentation/components/BackupHost';
import { PrivacyCover } from '@/src/features/lock/presentation/components/PrivacyCover';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { SessionContent } from './SessionContent';

export function UnlockedApp() {
  const { scheme, colors } = useTheme();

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
              <SessionContent />
              <BackupHost />
            </OverlayHost>
          </ErrorBoundary>
        </PrivacyCover>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
