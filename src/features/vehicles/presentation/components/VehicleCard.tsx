import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PlateBadge } from '@/components/ui/PlateBadge';
import { RowContent, spokenRow } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { neededPapers } from '@/src/features/documents/domain/papers';
import type { Standing } from '@/src/features/documents/domain/renewals';
import { PaperChips } from '@/src/features/documents/presentation/components/PaperChips';
import { useAppNavigation } from '@/src/infrastructure/navigation/useAppNavigation';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { vehicleSubtitle, vehicleTitle, type Vehicle } from '../../domain/Vehicle';
import { vehicleByline, vehicleLook } from '../vehicleLook';

export function VehicleCard({ vehicle, standings }: { vehicle: Vehicle; standings: Standing[] }) {
  const navigation = useAppNavigation();
  const title = vehicleTitle(vehicle);
  const titledByPlate = title === vehicle.plate;
  return (
    <Card>
      <Touchable
        label={spokenRow({ title, subtitle: vehicleByline(vehicle) })}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        style={styles.opener}
      >
        <RowContent
          {...vehicleLook(vehicle)}
          title={title}
          subtitle={vehicleSubtitle(vehicle)}
          trailing={!titledByPlate && <PlateBadge plate={vehicle.plate} />}
          chevron={titledByPlate}
        />
      </Touchable>
      <PaperChips papers={neededPapers(standings, vehicle.id)} owner={title} />
    </Card>
  );
}

// Reaches into the card's padding, so that all of the card above the chips takes the tap.
const styles = StyleSheet.create({
  opener: { margin: -spacing.lg, marginBottom: -spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
