import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { useCurrentMileageQuery } from '../../application/mileageApi';
import { useAddRecord } from '../hooks/useAddRecord';
import { odometerText } from '../wording';
import { Figure } from './Figure';

/** A row for a card. */
export function CurrentMileage({ vehicle }: { vehicle: Vehicle }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const add = useAddRecord(vehicle.id);
  const { currentData: mileage, error } = useCurrentMileageQuery(vehicle.id);
  const pending = error ? t('common.loadFailed') : ' ';
  const value = mileage === undefined ? pending : odometerText(localizer, mileage, vehicle.unit);
  return (
    <View style={styles.row}>
      <Figure label={t('maintenance.mileage.current')} value={value ?? t('maintenance.mileage.unknown')} />
      <Button
        compact
        variant="outline"
        label={t('maintenance.mileage.update')}
        spokenLabel={t('maintenance.mileage.updateSpoken')}
        onPress={add.reading}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
