import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { QueryView } from '@/components/ui/QueryView';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';
import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';

import { useStopQuery } from '../../application/stopApi';
import { StopDeck } from '../components/StopDeck';
import { StopPage } from '../components/StopPage';
import { VehicleChoice } from '../components/VehicleChoice';
import { useStopGuard } from '../hooks/useStopGuard';

export function TrafficStopScreen({ route, navigation }: ScreenProps<'TrafficStop'>) {
  const { display } = useDevice();
  const { data: stop, error, refetch } = useStopQuery(route.params?.vehicleId);
  const choices = error ? undefined : stop?.choices;
  const exit = () => navigation.goBack();

  // Above the error boundary, so that a card that throws does not open the way out.
  useStopGuard('trafficStop.exitPrompt', !choices);
  useEffect(() => display.keepAwake(), [display]);

  return (
    <AppThemeProvider scheme="dark">
      <StatusBar style="light" />
      <ErrorBoundary onReset={exit}>
        {choices ? (
          <VehicleChoice vehicles={choices} onChoose={(vehicleId) => navigation.setParams({ vehicleId })} />
        ) : (
          <StopPage vehicle={stop?.papers?.vehicle} onExit={exit}>
            <QueryView query={{ data: stop?.papers, error, refetch }}>
              {(papers) => <StopDeck papers={papers} />}
            </QueryView>
          </StopPage>
        )}
      </ErrorBoundary>
    </AppThemeProvider>
  );
}
