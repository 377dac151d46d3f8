import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useFormExit } from '@/components/form/useFormExit';
import { BarHeader } from '@/components/ui/BarHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProblemBanner } from '@/components/ui/ProblemBanner';
import { Screen } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/useConfirm';
import type { Vehicle } from '@/src/features/vehicles/domain/Vehicle';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { VehicleLine } from './VehicleLine';

interface RecordFormProps<Input extends FieldValues, Output> {
  kind: 'reading' | 'service' | 'schedule';
  vehicle: Vehicle;
  form: UseFormReturn<Input, unknown, Output>;
  /** Gives false to stay on the form. */
  onSave(values: Output): Promise<unknown>;
  /** Null for a new record. */
  onDelete: (() => Promise<unknown>) | null;
  children: ReactNode;
}

/** The screen around the fields of a reading, a service or a schedule. */
export function RecordForm<Input extends FieldValues, Output>(props: RecordFormProps<Input, Output>) {
  const { kind, vehicle, form, onSave, onDelete, children } = props;
  const { t } = useLocalizer();
  const confirm = useConfirm();
  const exit = useFormExit(form);

  async function remove() {
    const sure = await confirm({
      title: t(`maintenance.${kind}.delete.title`),
      message: t(`maintenance.${kind}.delete.message`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure && onDelete) await exit.leaveAfter(onDelete);
  }

  const deleteButton = onDelete && (
    <IconButton
      icon="trash-can-outline"
      color="error"
      label={t(`maintenance.${kind}.delete.action`)}
      onPress={() => void remove()}
    />
  );
  return (
    <Screen
      header={<BarHeader title={t(`maintenance.${kind}.${onDelete ? 'edit' : 'add'}`)} action={deleteButton} />}
      footer={
        <>
          <ProblemBanner error={exit.error} />
          <Button label={t('common.save')} busy={exit.busy} onPress={() => exit.save(onSave)} />
        </>
      }
    >
      <VehicleLine vehicle={vehicle} />
      {children}
    </Screen>
  );
}
