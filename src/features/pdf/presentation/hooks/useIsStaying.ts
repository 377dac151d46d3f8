import { type NavigationAction, useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * False while the screen is covered, and from one render before it leaves:
 * Android's PDF view can crash when it is still mounted as its screen slides away.
 */
export function useIsStaying(): boolean {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [exit, setExit] = useState<NavigationAction>();

  usePreventRemove(Platform.OS !== 'ios' && !exit, ({ data }) => setExit(data.action));
  useEffect(() => {
    if (!exit) return;
    const frame = requestAnimationFrame(() => navigation.dispatch(exit));
    return () => cancelAnimationFrame(frame);
  }, [exit, navigation]);

  return focused && !exit;
}
