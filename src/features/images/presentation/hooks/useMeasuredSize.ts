import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/sizing';

/** The size is undefined until the first layout. */
export function useMeasuredSize() {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize({ width: layout.width, height: layout.height });
  return { size, onLayout };
}
