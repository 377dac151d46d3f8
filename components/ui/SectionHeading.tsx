import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  // `textTransform` ignores the app's language, and would turn a Turkish i into I instead of İ.
  const capitals = title.toLocaleUpperCase(useLocalizer().language);
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-label={title}
        variant="meta"
        weight="semibold"
        color="secondary"
        style={styles.title}
      >
        {capitals}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 6, marginBottom: -2 },
  title: { flex: 1, letterSpacing: 0.4 },
});
