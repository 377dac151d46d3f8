import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { column } from '@/components/ui/column';
import { spacing } from '@/src/infrastructure/theme/tokens';

/** The controls at the foot of a `FullScreen`. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { ...column, gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
