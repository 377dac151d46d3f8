import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChoiceField } from '@/components/form/ChoiceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { vehicleLetter } from '@/src/features/diagrams/domain/vehicleLetter';
import { ImpactField } from '@/src/features/diagrams/presentation/components/ImpactField';
import { SketchField } from '@/src/features/diagrams/presentation/components/SketchField';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { dotted } from '@/src/shared/dotted';

import { MANEUVERS, VEHICLE_CONDITIONS } from '../../../domain/choices';
import { blankParty } from '../../../domain/Party';
import { AnswersFold } from '../../components/AnswersFold';
import { useChoices } from '../../hooks/useChoices';
import type { ControlProps } from '../../props';

/** Where each vehicle was hit and what it was doing, and the sketch of them all. */
export function VehicleAccounts({ control }: ControlProps) {
  const { t } = useLocalizer();
  const { cipher } = useDevice();
  const { fields: drivers, append } = useFieldArray({ control, name: 'drivers' });
  return (
    <>
      <VehicleAccount control={control} vehicle={0} title={t('accidents.vehicle.mine', { letter: vehicleLetter(0) })} />
      {drivers.map(({ id, vehicle, plate, name }, index) => (
        <VehicleAccount
          key={id}
          control={control}
          vehicle={index + 1}
          title={dotted(t('accidents.vehicle.other', { letter: vehicleLetter(index + 1) }), vehicle || plate || name)}
        />
      ))}
      {drivers.length === 0 && (
        <Button
          variant="outline"
          icon="plus"
          label={t('accidents.vehicle.add')}
          onPress={() => append(blankParty(cipher.randomId()), { shouldFocus: false })}
        />
      )}
      <SketchField
        control={control}
        name="sketch"
        label={t('diagrams.sketch.title')}
        vehicleCount={1 + drivers.length}
      />
    </>
  );
}

function namesFor(vehicle: number) {
  if (vehicle === 0) return ['ownImpacts', 'ownCondition', 'ownManeuvers'] as const;
  const driver = `drivers.${vehicle - 1}` as const;
  return [`${driver}.impacts`, `${driver}.condition`, `${driver}.maneuvers`] as const;
}

function VehicleAccount({ control, vehicle, title }: ControlProps & { vehicle: number; title: string }) {
  const { t } = useLocalizer();
  const conditions = useChoices('condition', VEHICLE_CONDITIONS);
  const movements = useChoices('maneuver', MANEUVERS);
  const [impacts, condition, maneuvers] = namesFor(vehicle);
  return (
    <View role="group" aria-label={title}>
      <Card style={styles.card}>
        <AnswersFold control={control} label={title} names={[impacts, condition, maneuvers]}>
          <ImpactField control={control} name={impacts} label={t('accidents.vehicle.impacts')} vehicle={vehicle} />
          <ChoiceField control={control} name={condition} label={t('accidents.vehicle.after')} options={conditions} />
          <ChoiceField control={control} name={maneuvers} label={t('accidents.vehicle.doing')} options={movements} />
        </AnswersFold>
      </Card>
    </View>
  );
}

// A fold pulls itself up towards the field above it.
const styles = StyleSheet.create({ card: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
