import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TabBarItemProps {
  label: string;
  drawIcon: BottomTabNavigationOptions['tabBarIcon'];
  focused: boolean;
  narrow: boolean;
  onPress(): void;
}

export function TabBarItem({ label, drawIcon, focused, narrow, onPress }: TabBarItemProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const ink = focused ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={focused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      {drawIcon?.({ focused, color: colors[ink], size: 24 })}
      <AppText
        variant="caption"
        color={ink}
        weight={focused ? 'semibold' : 'regular'}
        numberOfLines={1}
        allowFontScaling={false}
        style={narrow && styles.narrowLabel}
      >
        {label}
      </AppText>
      <View style={[styles.dot, focused && styles.activeDot]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.target,
    alignItems: 'center',
    gap: 2,
    paddingTop: 10,
    paddingBottom: 6,
  },
  narrowLabel: { fontSize: 11 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  activeDot: { backgroundColor: colors.primary },
}));
