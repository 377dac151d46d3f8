import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { isActive, type Vehicle, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { VehiclePickerSheet } from '@/src/features/vehicles/presentation/components/VehiclePickerSheet';
import { vehicleLook } from '@/src/features/vehicles/presentation/vehicleLook';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { dotted } from '@/src/shared/dotted';

import { useCurrentMileageQuery } from '../../application/mileageApi';
import { odometerText, spoken } from '../wording';

interface VehicleSelectorProps {
  vehicles: Vehicle[];
  vehicle: Vehicle;
  onChange(vehicleId: string): void;
}

export function VehicleSelector({ vehicles, vehicle, onChange }: VehicleSelectorProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { currentData: mileage = null } = useCurrentMileageQuery(vehicle.id);
  const [open, setOpen] = useState(false);
  const hasChoice = vehicles.length > 1;
  const title = vehicleTitle(vehicle);
  const subtitle = dotted(
    odometerText(localizer, mileage, vehicle.unit),
    !isActive(vehicle) && t('vehicles.archive.archived'),
  );
  return (
    <>
      <Card
        label={spoken(t('maintenance.changeVehicle'), title, subtitle)}
        onPress={hasChoice ? () => setOpen(true) : undefined}
        style={styles.card}
      >
        <RowContent {...vehicleLook(vehicle)} tileSize={42} title={title} subtitle={subtitle} />
        {hasChoice && <Icon name="chevron-down" />}
      </Card>
      <VehiclePickerSheet
        visible={open}
        vehicles={vehicles}
        selectedId={vehicle.id}
        onClose={() => setOpen(false)}
        onPick={({ id }) => {
          setOpen(false);
          onChange(id);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md } });
