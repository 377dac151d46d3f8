import { View } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import type { ColorName } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

interface ProgressBarProps {
  /** For screen readers; it is not drawn. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
}));
