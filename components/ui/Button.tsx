import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import type { ColorName } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useLasting } from './useLasting';
import { usePress } from './usePress';

export type ButtonVariant = 'primary' | 'accent' | 'outline' | 'text' | 'danger' | 'dangerText' | 'onBrand';

const LOOKS: Record<ButtonVariant, { ink: ColorName; fill?: ColorName; edge?: ColorName }> = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  accent: { ink: 'onAccent', fill: 'accent' },
  outline: { ink: 'primary', edge: 'border' },
  text: { ink: 'primary' },
  danger: { ink: 'onError', fill: 'error' },
  dangerText: { ink: 'error' },
  onBrand: { ink: 'onBrand', edge: 'brandBorder' },
};

/** A button that another component draws. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  /** If it gives a promise, the button shows progress and ignores taps until that settles. */
  onPress(): unknown;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** For headers and cards. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone does not say what the button acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  compact,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { press, pending } = usePress(onPress);
  const working = busy || pending;
  const spinning = useLasting(working);
  const { ink, fill, edge } = LOOKS[variant];

  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={press}
      busy={working}
      disabled={disabled}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {spinning && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!spinning && icon && <Icon name={icon} size={20} color={ink} />}
      <AppText variant={compact ? 'label' : 'bodyStrong'} color={ink} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.target, gap: 6 },
  label: { flexShrink: 1 },
}));
