import { StyleSheet, View } from 'react-native';

import { tint, type Tone } from '@/src/infrastructure/theme/tokens';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon, tone = 'blue', size = 48 }: { icon: IconName; tone?: Tone; size?: number }) {
  const color = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.27) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint(color) }]}>
      <Icon name={icon} size={Math.max(20, size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
