import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLocalizer } from '@/src/infrastructure/localization/useLocalizer';
import { makeStyles } from '@/src/infrastructure/theme/makeStyles';
import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { column } from './column';
import { IconButton } from './IconButton';
import { TabBarItem } from './TabBarItem';
import { CENTRE_BUTTON_SIZE, tabBarPath } from './tabBarShape';

const NARROW_BELOW = 375;

/** Reads each tab's `title` and `tabBarIcon` options. */
export function NotchedTabBar({
  state,
  descriptors,
  navigation,
  insets,
  onCentrePress,
}: BottomTabBarProps & { onCentrePress(): void }) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const styles = useStyles();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const narrow = !!size && size.width < NARROW_BELOW;

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const focused = index === state.index;
    function open() {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }
    return (
      <TabBarItem
        key={route.key}
        label={options?.title ?? route.name}
        drawIcon={options?.tabBarIcon}
        focused={focused}
        narrow={narrow}
        onPress={open}
      />
    );
  });
  const half = Math.ceil(tabs.length / 2);

  return (
    <View
      style={{ paddingBottom: insets.bottom, backgroundColor: size ? colors.page : colors.card }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && (
        <Svg aria-hidden width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
          <Path d={tabBarPath(size.width, size.height)} fill={colors.card} stroke={colors.border} />
        </Svg>
      )}
      <View role="tablist" style={[styles.tabs, !narrow && styles.roomy]}>
        <View style={styles.half}>{tabs.slice(0, half)}</View>
        <View style={styles.half}>{tabs.slice(half)}</View>
      </View>
      <IconButton
        icon="lightning-bolt"
        size={30}
        color="onPrimary"
        label={t('common.quickActions')}
        onPress={onCentrePress}
        style={styles.centre}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, shadows }) => ({
  tabs: { ...column, flexDirection: 'row', gap: CENTRE_BUTTON_SIZE },
  roomy: { gap: CENTRE_BUTTON_SIZE + spacing.md, paddingHorizontal: spacing.sm },
  half: { flex: 1, flexDirection: 'row' },
  centre: {
    position: 'absolute',
    top: -CENTRE_BUTTON_SIZE / 2,
    alignSelf: 'center',
    width: CENTRE_BUTTON_SIZE,
    height: CENTRE_BUTTON_SIZE,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
