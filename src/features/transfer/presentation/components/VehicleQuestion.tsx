import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/form/FieldFrame';
import { TextInputBox } from '@/components/form/TextInputBox';
import { Row } from '@/components/ui/Row';
import type { RowContentProps } from '@/components/ui/RowContent';
import { SheetOption } from '@/components/ui/SheetOption';
import { useGarageQuery } from '@/src/features/vehicles/application/vehiclesApi';
import { vehicleTitle } from '@/src/features/vehicles/domain/Vehicle';
import { VehiclePickerSheet } from '@/src/features/vehicles/presentation/components/VehiclePickerSheet';
import { vehicleByline, vehicleLook } from '@/src/features/vehicles/presentation/vehicleLook';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { useToday } from '@/src/infrastructure/localization/useToday';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { dotted } from '@/src/shared/dotted';

import type { Destination } from '../../domain/Answers';
import { plateProblem, type Target } from '../../domain/targets';
import { UNANSWERED } from '../looks';
import { excerpt } from '../wording';

interface VehicleQuestionProps {
  target: Target;
  /** Undefined until the driver types. */
  plate?: string;
  mayLeaveOut: boolean;
  onChoose(destination: Destination): void;
  onTypePlate(plate: string): void;
}

export function VehicleQuestion({ target, plate, mayLeaveOut, onChoose, onTypePlate }: VehicleQuestionProps) {
  const { t } = useLocalizer();
  const today = useToday();
  const vehicles = useGarageQuery().data?.vehicles ?? [];
  const [open, setOpen] = useState(false);
  const { found, to, vehicle } = target;
  const name = excerpt(dotted(found.name, found.plate !== found.name && found.plate));
  const problem = plate === undefined ? null : plateProblem(plate, today);

  const asNew: RowContentProps = { icon: 'plus', tone: 'green', title: t('transfer.vehicle.new') };
  const leftOut: RowContentProps = { icon: 'cancel', tone: 'gray', title: t('transfer.roles.none') };
  const unanswered = { ...UNANSWERED, title: t('transfer.vehicle.choose') };
  const chosen = vehicle && { ...vehicleLook(vehicle), title: vehicleTitle(vehicle), subtitle: vehicleByline(vehicle) };
  const look = chosen ?? (to === 'new' ? asNew : to === 'nowhere' ? leftOut : unanswered);

  function choose(destination: Destination) {
    setOpen(false);
    onChoose(destination);
  }

  return (
    <View>
      <Row
        {...look}
        {...(name && { subtitle: t('transfer.vehicle.inFile', { name }) })}
        onPress={vehicles.length > 0 || mayLeaveOut ? () => setOpen(true) : undefined}
      />
      {to === 'new' && (
        <View style={styles.plate}>
          <FieldFrame
            required
            label={t('vehicles.form.plate')}
            error={problem ? t(problem.key, problem.values) : undefined}
          >
            <TextInputBox
              label={t('vehicles.form.plate')}
              keyboard="code"
              invalid={!!problem}
              value={plate ?? found.plate}
              onChangeText={onTypePlate}
            />
          </FieldFrame>
        </View>
      )}
      <VehiclePickerSheet
        visible={open}
        vehicles={vehicles}
        selectedId={vehicle?.id ?? null}
        onClose={() => setOpen(false)}
        onPick={({ id }) => choose({ to: 'vehicle', id })}
      >
        <SheetOption {...asNew} selected={to === 'new'} onPress={() => choose({ to: 'new' })} />
        {mayLeaveOut && (
          <SheetOption {...leftOut} selected={to === 'nowhere'} onPress={() => choose({ to: 'nowhere' })} />
        )}
      </VehiclePickerSheet>
    </View>
  );
}

const styles = StyleSheet.create({ plate: { paddingBottom: spacing.sm } });
