import type { UseFormReturn } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { VinField } from '@/src/features/scanning/presentation/components/VinField';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { DISTANCE_UNITS } from '@/src/shared/distance';

import type { VehicleDetails } from '../../domain/Vehicle';
import type { VehicleInput } from '../../domain/vehicleForm';

export function VehicleFields({ form }: { form: UseFormReturn<VehicleInput, unknown, VehicleDetails> }) {
  const { t } = useLocalizer();
  const { control } = form;
  return (
    <>
      <TextField control={control} name="plate" label={t('vehicles.form.plate')} keyboard="code" required />
      <TextField
        control={control}
        name="nickname"
        label={t('vehicles.form.nickname')}
        placeholder={t('vehicles.form.nicknameExample')}
      />
      <FieldRow>
        <TextField control={control} name="make" label={t('vehicles.form.make')} keyboard="name" />
        <TextField control={control} name="model" label={t('vehicles.form.model')} keyboard="name" />
      </FieldRow>
      <TextField control={control} name="year" label={t('vehicles.form.year')} keyboard="integer" />
      <VinField form={form} />
      <SegmentedField
        control={control}
        name="unit"
        label={t('vehicles.form.unit')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`vehicles.form.${value}`) }))}
      />
    </>
  );
}
