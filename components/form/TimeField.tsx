import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { FieldValues } from 'react-hook-form';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useField } from './useField';

/** No clocks changed on this day, so every time of day exists on it. */
const PLAIN_DAY = '2025-01-15';

/** Holds a time of day as 'HH:mm'. */
export function TimeField<Values extends FieldValues, Output>({ control, name, ...frame }: FieldProps<Values, Output>) {
  const { format } = useLocalizer();
  const { value, onChange, setFocusTarget, error } = useField<string | null, Values, Output>(control, name);
  const instant = value ? parseISO(`${PLAIN_DAY}T${value}`) : null;
  return (
    <FieldFrame {...frame} error={error}>
      <PickerBox
        ref={setFocusTarget}
        mode="time"
        label={frame.label}
        chosen={instant && { instant, text: format.time(instant) }}
        invalid={!!error}
        onPick={(picked) => onChange(lightFormat(picked, 'HH:mm'))}
      />
    </FieldFrame>
  );
}
