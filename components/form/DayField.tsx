import type { FieldValues } from 'react-hook-form';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { type Day, dayOf, instantOn } from '@/src/shared/day';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

/** Holds a `Day`, or null. Unless it is required, it can be cleared. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...frame
}: FieldProps<Values, Output> & { clearable?: boolean }) {
  const { format } = useLocalizer();
  const { value, onChange, setFocusTarget, error } = useField<Day | null, Values, Output>(control, name);
  return (
    <FieldFrame {...frame} error={error}>
      <PickerBox
        ref={setFocusTarget}
        mode="date"
        label={frame.label}
        chosen={value ? { instant: instantOn(value), text: format.day(value) } : null}
        invalid={!!error}
        onPick={(picked) => onChange(dayOf(picked))}
        onClear={(clearable ?? !frame.required) ? () => onChange(null) : undefined}
      />
    </FieldFrame>
  );
}
