import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type ChipStatus = 'valid' | 'expiring' | 'expired' | 'missing';

const LOOKS: Record<ChipStatus, { icon: IconName; ink: ColorName; fill: ColorName }> = {
  valid: { icon: 'check-circle', ink: 'success', fill: 'successTint' },
  expiring: { icon: 'clock-alert', ink: 'warning', fill: 'warningTint' },
  expired: { icon: 'alert-circle', ink: 'error', fill: 'errorTint' },
  missing: { icon: 'plus-circle-outline', ink: 'secondary', fill: 'input' },
};

interface StatusChipProps {
  status: ChipStatus;
  label: string;
  /** What has this status. Makes the chip a two-line block that grows to share a wrapping row. */
  caption?: string;
  icon?: IconName;
}

export function StatusChip({ status, label, caption, icon }: StatusChipProps) {
  const { colors } = useTheme();
  const look = LOOKS[status];
  return (
    <View style={[caption ? styles.block : styles.pill, { backgroundColor: colors[look.fill] }]}>
      {!!caption && (
        <AppText variant="caption" color={look.ink}>
          {caption}
        </AppText>
      )}
      <View style={styles.line}>
        <Icon name={icon ?? look.icon} size={14} color={look.ink} />
        <AppText variant={caption ? 'label' : 'caption'} weight="semibold" color={look.ink} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  block: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
