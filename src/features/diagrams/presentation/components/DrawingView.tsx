import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { fontFamilies } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { type Drawing, paint, type PathShape, type TextShape } from '../../domain/Drawing';

function DrawnPath({ path, fill, stroke, strokeWidth, dashes, transform }: PathShape) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill={paint(colors, fill)}
      stroke={paint(colors, stroke)}
      strokeWidth={strokeWidth}
      strokeDasharray={dashes}
      transform={transform}
    />
  );
}

function DrawnText({ text, x, y, size, fill }: TextShape) {
  const { colors } = useTheme();
  return (
    <Text x={x} y={y} fontSize={size} fontFamily={fontFamilies.bold} textAnchor="middle" fill={colors[fill]}>
      {text}
    </Text>
  );
}

/** Fills its parent, which takes the touches and says in words what is drawn. */
export function DrawingView({ drawing: { width, height, shapes } }: { drawing: Drawing }) {
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map((shape, index) =>
            'text' in shape ? <DrawnText key={index} {...shape} /> : <DrawnPath key={index} {...shape} />,
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
});
