import type { FieldValues } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { FormSeed } from '../../application/entriesApi';
import { needsOdometer } from '../../domain/entryForms';
import type { LogEntry } from '../../domain/LogEntry';

interface OdometerFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  seed: FormSeed<LogEntry>;
  autoFocus?: boolean;
}

export function OdometerField<Values extends FieldValues, Output>({
  seed,
  ...field
}: OdometerFieldProps<Values, Output>) {
  const { t, format } = useLocalizer();
  const { vehicle, mileage, saved } = seed;
  const showsLast = mileage !== null && !saved;
  return (
    <TextField
      {...field}
      label={t('maintenance.fields.odometer')}
      hint={
        showsLast ? t('maintenance.fields.lastKnown', { distance: format.distance(mileage, vehicle.unit) }) : undefined
      }
      keyboard="integer"
      suffix={vehicle.unit}
      required={needsOdometer(saved)}
    />
  );
}
