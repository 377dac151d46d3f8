import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { type ColorName, spacing } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

export interface Bar {
  key: string;
  label: string;
  /** Stacked from the bottom, one for each colour. */
  parts: number[];
}

const EMPTY_HEIGHT = 2;
const LOWEST_PART = 3;
const PART_GAP = 1;
/** In percent of the chart's width. */
const WIDEST_BAR = 14;

const sum = (parts: number[]) => parts.reduce((total, part) => total + Math.max(0, part), 0);

/** Screen readers skip it: whoever draws it also gives the figures in words. */
export function BarChart({ bars, colors: fills, height }: { bars: Bar[]; colors: ColorName[]; height: number }) {
  const { colors } = useTheme();
  const slot = 100 / bars.length;
  const width = Math.min(WIDEST_BAR, 0.72 * slot);
  const tallest = Math.max(1, ...bars.map(({ parts }) => sum(parts)));
  const scale = (height - fills.length * LOWEST_PART) / tallest;

  function drawBar({ key, parts }: Bar, index: number) {
    const column = { x: `${(index + 0.5) * slot - width / 2}%`, width: `${width}%` };
    if (sum(parts) === 0)
      return <Rect key={key} {...column} y={height - EMPTY_HEIGHT} height={EMPTY_HEIGHT} rx={1} fill={colors.border} />;
    const heights = parts.map((part) => (part > 0 ? LOWEST_PART + part * scale : 0));
    return heights.map(
      (size, level) =>
        size > 0 && (
          <Rect
            key={`${key} ${level}`}
            {...column}
            y={height - sum(heights.slice(0, level + 1)) + PART_GAP}
            height={size - PART_GAP}
            rx={Math.min(4, size / 3)}
            fill={colors[fills[level] ?? 'accent']}
          />
        ),
    );
  }

  return (
    <View aria-hidden style={styles.chart}>
      <Svg width="100%" height={height}>
        {bars.flatMap(drawBar)}
      </Svg>
      <View style={styles.labels}>
        {bars.map(({ key, label }, index) => (
          <AppText
            key={key}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
            {...(index === bars.length - 1 ? { weight: 'semibold' } : { color: 'secondary' })}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.xs }, labels: { flexDirection: 'row' }, label: { flex: 1 } });
