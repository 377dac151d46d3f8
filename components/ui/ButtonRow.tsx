import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/infrastructure/theme/tokens';

/** Two buttons of equal width, which stack when a label needs more than its half. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.md / 2 },
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', paddingHorizontal: spacing.md / 2 },
});
