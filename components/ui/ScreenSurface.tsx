import { NavigationContext } from '@react-navigation/native';
import { use, useSyncExternalStore } from 'react';
import type { ViewProps } from 'react-native';

import { Coverable } from './Coverable';

/** A navigator keeps the screens behind the current one mounted. This takes them out of the keyboard's focus order. */
export function ScreenSurface(props: ViewProps) {
  const navigation = use(NavigationContext);
  const behind = useSyncExternalStore(
    (check) => {
      const stops = [navigation?.addListener('focus', check), navigation?.addListener('blur', check)];
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() === false,
  );
  return <Coverable covered={behind} {...props} />;
}
