import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { AppText } from './AppText';
import { useLasting } from './useLasting';

interface SpinnerProps {
  /** What is being waited for. */
  label?: string;
  /** Small and shown at once, to stand beside other content. */
  inline?: boolean;
}

/** Fills the free room, and appears only after a short delay. */
export function Spinner({ label, inline }: SpinnerProps) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const shown = useLasting(!inline);
  const wheel = (
    <ActivityIndicator
      accessible
      aria-label={label ?? t('common.loading')}
      size={inline ? 'small' : 'large'}
      color={colors.primary}
    />
  );
  if (inline) return wheel;
  return (
    <View style={styles.room}>
      {shown && wheel}
      {shown && !!label && (
        <AppText aria-hidden variant="note" color="secondary" align="center">
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
