import { Animated, View } from 'react-native';

import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';

import { ROW_TILE_SIZE } from './Row';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useEasedFlag } from './useEasedFlag';

export interface ToggleRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function ToggleRow({ value, onChange, disabled, ...content }: ToggleRowProps) {
  const { haptics } = useDevice();
  const styles = useStyles();
  const translateX = useEasedFlag(value).interpolate({ inputRange: [0, 1], outputRange: [0, 20] });

  function toggle() {
    haptics.play('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <RowContent tileSize={ROW_TILE_SIZE} {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.paper },
}));
