import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { spacing, tint } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';
import { daysBetween } from '@/src/shared/day';
import type { DistanceUnit } from '@/src/shared/distance';

import type { OdometerPoint } from '../../domain/LogEntry';

const DOT = 4;

interface MileageChartProps {
  /** Oldest first. */
  points: OdometerPoint[];
  height: number;
  /** Labels both ends with their odometer too. */
  unit?: DistanceUnit;
}

/** Screen readers skip it: whoever draws it also gives the figures in words. */
export function MileageChart({ points, height, unit }: MileageChartProps) {
  const { format } = useLocalizer();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const odometers = points.map(({ odometer }) => odometer);
  const lowest = Math.min(...odometers);
  const range = Math.max(...odometers) - lowest || 1;
  const days = daysBetween(first.date, last.date);
  const place = ({ date, odometer }: OdometerPoint, index: number) => ({
    cx: DOT + (width - 2 * DOT) * (days ? daysBetween(first.date, date) / days : index),
    cy: DOT + (height - 4 * DOT) * (1 - (odometer - lowest) / range),
  });
  const placed = points.map(place);
  const line = placed.map(({ cx, cy }) => `${cx},${cy}`).join(' ');

  return (
    <View aria-hidden style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={height}>
        {width > 0 && (
          <>
            <Polygon points={`${DOT},${height} ${line} ${width - DOT},${height}`} fill={tint(colors.accent)} />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle {...placed.at(-1)} r={DOT} fill={colors.primary} />
          </>
        )}
      </Svg>
      <View style={styles.ends}>
        {[first, last].map(({ date, odometer }, end) => (
          <AppText key={end} variant="caption" color="secondary" align={end ? 'right' : 'left'} style={styles.end}>
            {unit && <AppText variant="caption" weight="semibold">{`${format.distance(odometer, unit)}\n`}</AppText>}
            {format.day(date)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  ends: { flexDirection: 'row', gap: spacing.sm },
  end: { flex: 1 },
});
