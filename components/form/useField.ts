import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { readMessage } from '@/src/shared/fieldRules';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Draws the asterisk. The rule itself is the schema's. */
  required?: boolean;
}

/** A form's field, with its error in the driver's language. */
export function useField<Value, Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { t } = useLocalizer();
  const {
    field: { ref: setFocusTarget, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const problem = fieldState.error && readMessage(fieldState.error.message);
  return { value: value as Value, onChange, onBlur, setFocusTarget, error: problem && t(problem.key, problem.values) };
}
