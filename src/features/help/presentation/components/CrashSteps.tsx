import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

const STEPS = ['safety', 'injuries', 'exchange', 'record', 'insurer'] as const;

export function CrashSteps() {
  const { t, format } = useLocalizer();
  return (
    <View role="list" style={styles.list}>
      {STEPS.map((step, index) => (
        <View key={step} role="listitem" accessible style={styles.step}>
          <AppText variant="label" color="primary" style={styles.number}>
            {format.number(index + 1)}
          </AppText>
          <AppText variant="note" style={styles.text}>
            {t(`help.crash.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  step: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.md },
  text: { flex: 1 },
});
