import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useId, useLayoutEffect } from 'react';

import { useTheme } from '@/src/infrastructure/theme/useTheme';

import { OverlayContext, type OverlayEntry } from './OverlayContext';
import { useHosted } from './useHosted';

type OverlayProps = Pick<OverlayEntry, 'placement' | 'title' | 'onClose'> & { children: ReactNode };

/** While mounted, has the `OverlayHost` draw its children. Of the contexts in between, they keep theme and navigation. */
export function Overlay({ placement, title, onClose, children }: OverlayProps) {
  const id = useId();
  const setEntries = useHosted(OverlayContext);
  const { scheme } = useTheme();
  const navigation = use(NavigationContext);

  useLayoutEffect(() => {
    const content = <NavigationContext value={navigation}>{children}</NavigationContext>;
    const latest = { id, placement, title, scheme, content, open: true, onClose };
    setEntries((entries) =>
      entries.some((entry) => entry.id === id)
        ? entries.map((entry) => (entry.id === id ? latest : entry))
        : [...entries, latest],
    );
  }, [id, placement, title, scheme, navigation, children, onClose, setEntries]);

  useLayoutEffect(
    () => () => setEntries((entries) => entries.map((entry) => (entry.id === id ? { ...entry, open: false } : entry))),
    [id, setEntries],
  );

  return null;
}
