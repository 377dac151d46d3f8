import { StyleSheet, View } from 'react-native';

import { type Size, turnedSize } from '../../domain/sizing';
import type { StoredImage } from '../../domain/StoredImage';
import { VaultImage } from './VaultImage';

interface TurnedImageProps {
  image: StoredImage;
  label: string;
  angle: number;
  /** After turning. */
  size: Size;
}

export function TurnedImage({ image, label, angle, size }: TurnedImageProps) {
  const turned = { ...turnedSize(size, angle), transform: [{ rotate: `${angle}deg` }] };
  return (
    <View style={[styles.box, size]}>
      <VaultImage image={image} variant="full" zoomable label={label} style={turned} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' } });
