import { View } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';
import type { Choice, ChoiceValue } from './Choice';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends ChoiceValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <AppText variant={chosen ? 'label' : 'note'} color={chosen ? 'text' : 'secondary'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  target: {
    flexGrow: 1,
    minWidth: sizes.target,
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingVertical: spacing.xs,
  },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.control - 3 },
  chosen: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
