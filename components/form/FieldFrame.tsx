import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/src/infrastructure/theme/tokens';

interface FieldFrameProps {
  label: string;
  required?: boolean;
  hint?: string;
  /** Already translated. Takes the hint's place. */
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, required, hint, error, children }: FieldFrameProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.frame}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
        {required && (
          <AppText aria-hidden variant="label" color="error">
            *
          </AppText>
        )}
      </View>
      {children}
      {!!error && (
        <View role="alert" style={styles.line}>
          <Icon name="alert-circle" size={17} color="error" />
          <AppText variant="meta" color="error" style={styles.text}>
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <AppText variant="meta" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6, marginBottom: spacing.xs },
  line: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});
