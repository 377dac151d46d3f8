import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { OverlayContext, type OverlayEntry } from './overlayStore';
import { useHosted } from './useHosted';

type OverlayProps = Pick<OverlayEntry, 'placement' | 'title' | 'onClose'> & { children: ReactNode };

/** While mounted, has the `OverlayHost` draw its children. Of the contexts between, they keep theme and navigation. */
export function Overlay({ placement, title, onClose, children }: OverlayProps) {
  const id = useId();
  const overlays = useHosted(OverlayContext);
  const { scheme } = useTheme();
  const navigation = use(NavigationContext);

  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    overlays.show({ id, placement, title, scheme, content, open: true, onClose });
  }, [id, placement, title, scheme, navigation, children, onClose, overlays]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => overlays.close(id);
  }, [id, overlays]);

  return null;
}
