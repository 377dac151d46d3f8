import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../../views';

/** Android's picker. The library's own component would reopen the dialog whenever a callback changes. */
export function DateDialog({ mode, value, onChange, onDismiss }: DatePickerProps) {
  const pick = useEffectEvent((date: Date) => onChange(date));
  const dismiss = useEffectEvent(() => onDismiss());
  const currentValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: currentValue(),
      onValueChange: (_, date) => pick(date),
      onDismiss: () => dismiss(),
      onError: () => dismiss(),
    });
    // Dismissing rejects when the activity has gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => {});
  }, [mode]);

  return null;
}
