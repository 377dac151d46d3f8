import type { FieldPath, FieldValues } from 'react-hook-form';

import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/useField';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

export function PriceFields<Values extends FieldValues, Output>({
  currencyName,
  ...amount
}: FieldProps<Values, Output> & { currencyName: FieldPath<Values> }) {
  const { t } = useLocalizer();
  return (
    <FieldRow>
      <TextField {...amount} keyboard="decimal" />
      <TextField
        control={amount.control}
        name={currencyName}
        label={t('maintenance.fields.currency')}
        keyboard="code"
      />
    </FieldRow>
  );
}
