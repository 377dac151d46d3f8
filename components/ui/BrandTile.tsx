import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brand } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';
import { BRAND_MARK } from '@/src/shared/brandMark';

/** The app's mark on its sky blue tile. */
export function BrandTile({ size }: { size: number }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.29) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors.accent }]}>
      <Svg width={size * 0.625} height={size * 0.625} viewBox={BRAND_MARK.viewBox}>
        <Path d={BRAND_MARK.path} fill={brand.navy} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
