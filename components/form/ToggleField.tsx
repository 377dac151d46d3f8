import type { FieldValues } from 'react-hook-form';

import { ToggleRow, type ToggleRowProps } from '@/components/ui/ToggleRow';

import { type FieldProps, useField } from './useField';

type ToggleFieldProps<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'required'> &
  Pick<ToggleRowProps, 'icon' | 'tone' | 'disabled'>;

/** Goes in a `RowGroup`. */
export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...row
}: ToggleFieldProps<Values, Output>) {
  const { value, onChange } = useField<boolean, Values, Output>(control, name);
  return <ToggleRow {...row} title={label} subtitle={hint} value={!!value} onChange={onChange} />;
}
