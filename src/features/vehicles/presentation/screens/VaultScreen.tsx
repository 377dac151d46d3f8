import { Button } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { useGarageQuery } from '../../application/vehiclesApi';
import { isActive } from '../../domain/Vehicle';
import { EmptyVault } from '../components/EmptyVault';
import { VehicleList } from '../components/VehicleList';

export function VaultScreen() {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const query = useGarageQuery();
  const hasVehicles = !!query.data?.vehicles.some(isActive);
  const addVehicle = () => navigation.navigate('VehicleForm', {});

  return (
    <Screen
      layout={hasVehicles ? 'fixed' : 'scroll'}
      header={
        <TitleHeader
          title={t('shell.tabs.vault')}
          actions={
            <>
              <IconButton
                icon="magnify"
                color="primary"
                label={t('search.title')}
                onPress={() => navigation.navigate('Search')}
              />
              <Button
                compact
                icon="police-badge"
                label={t('shell.quickActions.trafficStop')}
                onPress={() => navigation.navigate('TrafficStop', {})}
              />
            </>
          }
        />
      }
      fab={hasVehicles && <Fab label={t('vehicles.add')} onPress={addVehicle} />}
    >
      <QueryView query={query}>
        {(garage) => (hasVehicles ? <VehicleList {...garage} /> : <EmptyVault {...garage} onAdd={addVehicle} />)}
      </QueryView>
    </Screen>
  );
}
