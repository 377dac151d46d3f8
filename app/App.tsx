import { useFonts } from 'expo-font';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Device } from '@/src/infrastructure/device/Device';
import { DeviceContext } from '@/src/infrastructure/device/DeviceContext';
import { PreferencesProvider } from '@/src/infrastructure/preferences/PreferencesProvider';
import { appFonts } from '@/src/infrastructure/theme/fonts';

import { LockGate } from './LockGate';

export function App({ device }: { device: Device }) {
  const [fontsLoaded, fontError] = useFonts(appFonts);
  return (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PreferencesProvider>{(fontsLoaded || !!fontError) && <LockGate />}</PreferencesProvider>
      </SafeAreaProvider>
    </DeviceContext>
  );
}
