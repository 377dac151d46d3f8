import type { FieldValues } from 'react-hook-form';

import type { Choice, ChoiceValue } from '@/components/ui/Choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Choice<ChoiceValue>[];
}

/**
 * A field that holds a list takes several answers. Any other takes one and is null while unanswered:
 * unless it is required, tapping the chosen chip takes the answer back.
 */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: ChoiceFieldProps<Values, Output>) {
  const { value, onChange, error } = useField<ChoiceValue | ChoiceValue[] | null, Values, Output>(control, name);
  const chooseOne = (chosen: ChoiceValue) => onChange(chosen === value && !frame.required ? null : chosen);
  return (
    <FieldFrame {...frame} error={error}>
      {Array.isArray(value) ? (
        <ChoiceChips multiple label={frame.label} options={options} value={value} onChange={onChange} />
      ) : (
        <ChoiceChips label={frame.label} options={options} value={value} onChange={chooseOne} />
      )}
    </FieldFrame>
  );
}
