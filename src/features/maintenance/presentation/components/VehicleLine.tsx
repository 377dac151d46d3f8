import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/ui/RowContent';
import { type Vehicle, vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { vehicleByline, vehicleLook } from '@/src/features/vehicles/presentation/vehicleLook';
import { spacing } from '@/src/infrastructure/theme/tokens';

/** Says at the top of a screen which vehicle it is about. */
export function VehicleLine({ vehicle }: { vehicle: Vehicle }) {
  return (
    <View style={styles.line}>
      <RowContent
        {...vehicleLook(vehicle)}
        tileSize={40}
        title={vehicleTitle(vehicle)}
        subtitle={vehicleByline(vehicle)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { marginBottom: spacing.sm } });
