import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

interface SwipeToDeleteProps {
  /** The row slides back once this settles. */
  onDelete(): Promise<unknown>;
  onSwiping(swiping: boolean): void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onSwiping, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      containerStyle={styles.track}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableWillOpen={() => void onDelete().finally(() => row.current?.close())}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="trash-can-outline" color="onError" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  track: { overflow: 'visible' },
  bin: {
    width: 80,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
