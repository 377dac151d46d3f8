import { BarHeader } from '@/components/ui/BarHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import type { ScreenProps } from '@/src/infrastructure/navigation/routes';

import { useGarageQuery } from '../../application/vehiclesApi';
import { vehicleTitle } from '../../domain/Vehicle';
import { VehicleOverview } from '../components/VehicleOverview';

export function VehicleDetailScreen({ route, navigation }: ScreenProps<'VehicleDetail'>) {
  const { t } = useLocalizer();
  const { vehicleId } = route.params;
  const query = useGarageQuery();
  const vehicle = query.data?.vehicles.find(({ id }) => id === vehicleId);
  const edit = () => navigation.navigate('VehicleForm', { vehicleId });

  return (
    <Screen
      header={
        <BarHeader
          title={vehicle ? vehicleTitle(vehicle) : t('vehicles.vehicle')}
          action={vehicle && <IconButton icon="pencil" label={t('vehicles.edit')} onPress={edit} />}
        />
      }
    >
      <QueryView query={query}>
        {({ documents }) =>
          vehicle ? (
            <VehicleOverview vehicle={vehicle} documents={documents} />
          ) : (
            <EmptyState icon="car-side" tone="gray" title={t('problems.notFound')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
