import { type Control, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';

import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { dotted } from '@/src/shared/dotted';

import { useLastServiceOfTypeQuery } from '../../application/schedulesApi';
import type { scheduleSchema } from '../../domain/scheduleForm';
import { serviceLook } from '../serviceLook';
import { odometerText } from '../wording';

type Schema = ReturnType<typeof scheduleSchema>;

interface ScheduleStartProps {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  vehicle: Vehicle;
}

/** The last such service if one is logged, or else fields for when it was last done. */
export function ScheduleStart({ control, vehicle }: ScheduleStartProps) {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const serviceType = useWatch({ control, name: 'serviceType' });
  const { errors } = useFormState({ control });
  const { data: last } = useLastServiceOfTypeQuery({ vehicleId: vehicle.id, serviceType });

  if (last && !errors.startedOn && !errors.startOdometer) {
    const when = dotted(format.day(last.date), odometerText(localizer, last.odometer, vehicle.unit));
    return (
      <RowGroup>
        <Row {...serviceLook(last.serviceType)} title={last.serviceType} subtitle={when} />
      </RowGroup>
    );
  }
  return (
    <FieldRow>
      <DayField control={control} name="startedOn" label={t('maintenance.fields.lastDone')} required />
      <TextField
        control={control}
        name="startOdometer"
        label={t('maintenance.fields.odometer')}
        keyboard="integer"
        suffix={vehicle.unit}
      />
    </FieldRow>
  );
}
