import type { FieldValues } from 'react-hook-form';

import type { Choice, ChoiceValue } from '@/components/ui/Choice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: FieldProps<Values, Output> & { options: readonly Choice<ChoiceValue>[] }) {
  const { value, onChange, error } = useField<ChoiceValue | null, Values, Output>(control, name);
  return (
    <FieldFrame {...frame} error={error}>
      <SegmentedControl label={frame.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
