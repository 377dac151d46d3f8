import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/src/infrastructure/theme/tokens';

/** The end of a row: what it cost, behind a paper clip if there is a receipt. */
export function Amount({ text, hasReceipt }: { text: string | null; hasReceipt?: boolean }) {
  return (
    <View style={styles.amount}>
      {hasReceipt && <Icon name="paperclip" size={16} color="secondary" />}
      <AppText variant="bodyStrong" color="primary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
