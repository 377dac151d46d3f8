import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { column } from './column';

/** A tab's large title. The actions move beneath it when both do not fit. */
export function TitleHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" color="primary" maxFontSizeMultiplier={1.25} style={styles.title}>
        {title}
      </AppText>
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  title: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.xs },
  actions: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
