import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/src/infrastructure/theme/tokens';

import { column } from './column';
import { FAB_CLEARANCE } from './Fab';
import { CENTRE_BUTTON_SIZE } from './tabBarShape';

/** The home bar's height, or 0 where the tab bar covers it already. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** A screen's gutters, gaps and bottom clearance. Give it to the `contentContainerStyle` of a list in a `Screen`. */
export function useContentStyle({ fab, footer }: { fab?: boolean; footer?: boolean } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  const clearance = fab ? FAB_CLEARANCE : spacing.lg + (footer ? 0 : CENTRE_BUTTON_SIZE / 2);
  return {
    ...column,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: clearance + (footer ? 0 : bottomInset),
  };
}
