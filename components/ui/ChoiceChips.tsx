import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/infrastructure/theme/tokens';

import { Chip } from './Chip';
import type { Choice, ChoiceValue } from './Choice';

type ChoiceChipsProps<Value extends ChoiceValue> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
} & (
  | { multiple?: false; value: Value | null; onChange(value: Value): void }
  | { multiple: true; value: readonly Value[]; onChange(values: Value[]): void }
);

export function ChoiceChips<Value extends ChoiceValue>(props: ChoiceChipsProps<Value>) {
  const isChosen = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);

  function choose(value: Value) {
    if (!props.multiple) props.onChange(value);
    else props.onChange(isChosen(value) ? props.value.filter((other) => other !== value) : [...props.value, value]);
  }

  return (
    <View role={props.multiple ? 'group' : 'radiogroup'} aria-label={props.label} style={styles.chips}>
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={String(value)}
          role={props.multiple ? 'checkbox' : 'radio'}
          label={label}
          icon={icon}
          chosen={isChosen(value)}
          onPress={() => choose(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } });
