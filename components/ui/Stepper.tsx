import { View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DISC = 28;

interface StepperProps {
  /** The steps' names. */
  steps: readonly string[];
  /** Counted from 0. */
  current: number;
  onSelect(index: number): void;
}

/** Goes inside a `BarHeader`. */
export function Stepper({ steps, current, onSelect }: StepperProps) {
  const { t } = useLocalizer();
  const styles = useStyles();
  const position = (index: number) => t('common.step', { number: index + 1, total: steps.length });
  useAnnouncement(`${position(current)}: ${steps[current]}`);

  return (
    <View role="tablist" aria-label={position(current)} style={styles.steps}>
      {steps.map((name, index) => {
        const active = index === current;
        const passed = index < current;
        return (
          <Touchable
            key={name}
            role="tab"
            label={`${index + 1}. ${name}`}
            accessibilityHint={position(index)}
            aria-selected={active}
            onPress={() => onSelect(index)}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={[styles.line, index <= current && styles.passed, index === 0 && styles.absent]} />
              <View style={[styles.disc, passed && styles.passed, active && styles.active]}>
                {passed ? (
                  <Icon name="check" size={16} color="onPrimary" />
                ) : (
                  <AppText
                    variant="caption"
                    weight="semibold"
                    color={active ? 'onAccent' : 'secondary'}
                    maxFontSizeMultiplier={1.4}
                  >
                    {index + 1}
                  </AppText>
                )}
              </View>
              <View style={[styles.line, passed && styles.passed, index === steps.length - 1 && styles.absent]} />
            </View>
            <AppText
              variant="caption"
              weight={active ? 'semibold' : 'regular'}
              color={active ? 'primary' : 'secondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  steps: { flexDirection: 'row', paddingHorizontal: spacing.xs, backgroundColor: colors.header },
  step: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
  },
  passed: { backgroundColor: colors.primary },
  active: { backgroundColor: colors.accent },
  absent: { opacity: 0 },
}));
