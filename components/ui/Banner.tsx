import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { radii, spacing } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

type BannerVariant = 'info' | 'success' | 'warning' | 'error';

const ICONS: Record<BannerVariant, IconName> = {
  info: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

export interface BannerProps {
  variant?: BannerVariant;
  title?: string;
  message: string;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?(): void;
}

export function Banner({ variant = 'info', title, message, icon, action, onDismiss }: BannerProps) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const urgent = variant === 'warning' || variant === 'error';
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View role={urgent ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: colors[`${variant}Tint`] }]}>
      <Icon name={icon ?? ICONS[variant]} size={20} color={variant} />
      <View style={styles.body}>
        {!!title && <AppText variant="label">{title}</AppText>}
        <AppText variant="note">{message}</AppText>
        {action && <Button {...action} variant="text" compact style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" size={20} label={t('common.dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  );
}

// The buttons keep their full targets by reaching into the banner's padding.
const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 14, borderRadius: radii.control },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 0,
    marginTop: -spacing.xs,
    marginBottom: -14,
  },
  dismiss: { margin: -14, marginLeft: -spacing.sm },
});
