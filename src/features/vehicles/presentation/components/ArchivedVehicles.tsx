import { Fold } from '@/components/ui/Fold';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';

import { vehicleTitle, type Vehicle } from '../../domain/Vehicle';
import { vehicleByline } from '../vehicleLook';

export function ArchivedVehicles({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  if (vehicles.length === 0) return null;
  return (
    <Fold label={t('vehicles.archive.count', { count: vehicles.length })}>
      <RowGroup>
        {vehicles.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon="archive"
            tone="gray"
            title={vehicleTitle(vehicle)}
            subtitle={vehicleByline(vehicle)}
            onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
          />
        ))}
      </RowGroup>
    </Fold>
  );
}
