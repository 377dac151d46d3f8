import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

import type { DatePickerProps } from '../../views';

/** iOS's picker. Wheels reach an expiry years away faster than the calendar, and fit the narrowest phone. */
export function DateWheels({ mode, label, value, locale, dark, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      mode={mode}
      value={value}
      locale={locale}
      themeVariant={dark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(date)}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
