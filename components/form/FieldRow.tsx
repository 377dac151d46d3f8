import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/src/infrastructure/theme/tokens';

const NARROWEST_FIELD = 164;

/** Two fields side by side, which stack on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_FIELD * fontScale };
  return (
    <View style={styles.row}>{Children.map(children, (field) => field && <View style={cell}>{field}</View>)}</View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
