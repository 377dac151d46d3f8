import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { ImportButton } from '@/src/features/transfer/presentation/components/ImportButton';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { isActive } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { TabRoutes } from '@/src/infrastructure/navigation/routes';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { AddButton } from '../components/AddButton';
import { MoreButton } from '../components/MoreButton';
import { LogList } from '../components/LogList';
import { VehicleSelector } from '../components/VehicleSelector';
import { type Section, SECTIONS } from '../sections';

export function MaintenanceScreen({ route, navigation: tab }: BottomTabScreenProps<TabRoutes, 'Maintenance'>) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const query = useGarageQuery();
  const vehicles = [...(query.data?.vehicles ?? [])].sort((a, b) => Number(isActive(b)) - Number(isActive(a)));
  const vehicle = vehicles.find(({ id }) => id === route.params?.vehicleId) ?? vehicles[0];
  const section = route.params?.section ?? 'service';
  const title = t('shell.tabs.maintenance');

  if (!vehicle) {
    return (
      <Screen header={<TitleHeader title={title} />}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="wrench"
              title={t('maintenance.noVehicle.title')}
              message={t('maintenance.noVehicle.message')}
              action={{
                label: t('maintenance.noVehicle.action'),
                icon: 'plus',
                onPress: () => navigation.navigate('VehicleForm', {}),
              }}
            >
              <ImportButton />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }

  const show = (chosen: Section) => tab.setParams({ vehicleId: vehicle.id, section: chosen });
  return (
    <Screen
      layout="fixed"
      header={<TitleHeader title={title} actions={<MoreButton vehicle={vehicle} />} />}
      fab={<AddButton vehicleId={vehicle.id} onAdd={show} />}
    >
      <LogList vehicle={vehicle} section={section}>
        <VehicleSelector vehicles={vehicles} vehicle={vehicle} onChange={(vehicleId) => tab.setParams({ vehicleId })} />
        <SegmentedControl
          label={t('maintenance.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`maintenance.sections.${value}`) }))}
          value={section}
          onChange={show}
        />
      </LogList>
    </Screen>
  );
}
