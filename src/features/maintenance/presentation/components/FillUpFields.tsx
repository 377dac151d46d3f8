import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';

import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import type { readingSchema } from '../../domain/entryForms';
import { FUEL_UNITS } from '../../domain/LogEntry';
import { ENTRY_LOOKS } from '../serviceLook';
import { PriceFields } from './PriceFields';

type Schema = ReturnType<typeof readingSchema>;

export function FillUpFields({ control }: { control: Control<z.input<Schema>, unknown, z.output<Schema>> }) {
  const { t } = useLocalizer();
  const filledUp = useWatch({ control, name: 'fuel.filledUp' });
  const units = FUEL_UNITS.map((value) => ({ value, label: t(`maintenance.fuel.units.${value}`) }));
  return (
    <>
      <RowGroup>
        <ToggleField
          {...ENTRY_LOOKS.fillUp}
          control={control}
          name="fuel.filledUp"
          label={t('maintenance.fillUp.name')}
          hint={t('maintenance.fillUp.about')}
        />
      </RowGroup>
      {filledUp && (
        <>
          <TextField
            control={control}
            name="fuel.quantity"
            label={t('maintenance.fields.quantity')}
            keyboard="decimal"
          />
          <SegmentedField
            control={control}
            name="fuel.fuelUnit"
            label={t('maintenance.fields.fuelUnit')}
            options={units}
          />
          <PriceFields
            control={control}
            name="fuel.amount"
            currencyName="fuel.currency"
            label={t('maintenance.fields.total')}
          />
          <RowGroup>
            <ToggleField
              control={control}
              name="fuel.fullTank"
              label={t('maintenance.fields.fullTank')}
              hint={t('maintenance.fields.fullTankHint')}
            />
            <ToggleField
              control={control}
              name="fuel.missedFillUp"
              label={t('maintenance.fields.missed')}
              hint={t('maintenance.fields.missedHint')}
            />
          </RowGroup>
        </>
      )}
    </>
  );
}
