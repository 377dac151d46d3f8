import { View } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  onPress(): void;
}

export function Chip({ label, icon, role, chosen, onPress }: ChipProps) {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : 'text';
  const shownIcon = chosen && role === 'checkbox' ? 'check' : icon;
  return (
    <Touchable role={role} label={label} aria-checked={chosen} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {shownIcon && <Icon name={shownIcon} size={18} color={ink} />}
        <AppText variant="note" color={ink} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.target - 2 * spacing.xs,
    minWidth: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
