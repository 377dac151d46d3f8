import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type ColorName, spacing } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

/** One value of a chart in words. With a swatch it is a line of the legend. */
export function FigureLine({ label, value, swatch }: { label: string; value: string; swatch?: ColorName }) {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.line}>
      {swatch && <View style={[styles.swatch, { backgroundColor: colors[swatch] }]} />}
      <AppText variant="note" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
