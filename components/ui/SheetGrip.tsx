import { useRef } from 'react';
import { type Animated, type GestureResponderEvent, View } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

const CLOSING_PULL = 72;

/** A sheet's handle. Pulling it or the title down closes the sheet, as its Close button does. */
export function SheetGrip({ pull, onClose }: { pull: Animated.Value; onClose(): void }) {
  const styles = useStyles();
  const startY = useRef(0);
  const pulled = (event: GestureResponderEvent) => Math.max(0, event.nativeEvent.pageY - startY.current);

  function grab(event: GestureResponderEvent) {
    startY.current = event.nativeEvent.pageY;
  }

  return (
    <View
      style={styles.grip}
      onStartShouldSetResponder={() => true}
      onResponderGrant={grab}
      onResponderMove={(event) => pull.setValue(pulled(event))}
      onResponderRelease={(event) => (pulled(event) > CLOSING_PULL ? onClose() : pull.setValue(0))}
      onResponderTerminate={() => pull.setValue(0)}
    >
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  grip: {
    position: 'absolute',
    top: 0,
    left: sizes.control,
    right: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    userSelect: 'none',
  },
  handle: { width: 40, height: 4, borderRadius: 2, marginTop: 10, backgroundColor: colors.border },
}));
