import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { VehicleLine } from './VehicleLine';

interface RecordFormProps<Input extends FieldValues, Output> extends Pick<
  ComponentProps<typeof FormScreen<Input, Output>>,
  'form' | 'onSave' | 'children'
> {
  kind: 'reading' | 'service' | 'schedule';
  vehicle: Vehicle;
  /** Null for a new record. */
  onDelete: (() => Promise<unknown>) | null;
}

export function RecordForm<Input extends FieldValues, Output>(props: RecordFormProps<Input, Output>) {
  const { kind, vehicle, form, onSave, onDelete, children } = props;
  const { t } = useLocalizer();
  const title = t(`maintenance.${kind}.${onDelete ? 'edit' : 'add'}`);
  const deletion = onDelete && {
    label: t(`maintenance.${kind}.delete.action`),
    question: { title: t(`maintenance.${kind}.delete.title`), message: t(`maintenance.${kind}.delete.message`) },
    run: onDelete,
  };
  return (
    <FormScreen title={title} form={form} onSave={onSave} deletion={deletion}>
      <VehicleLine vehicle={vehicle} />
      {children}
    </FormScreen>
  );
}
