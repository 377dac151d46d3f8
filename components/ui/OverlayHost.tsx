import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';

import { ConfirmHost } from './ConfirmHost';
import { Coverable } from './Coverable';
import { OverlayLayer } from './OverlayLayer';
import { createOverlayStore, OverlayContext } from './overlayStore';
import { ToastHost } from './ToastHost';
import { useHosted } from './useHosted';

/** Draws sheets, dialogs and toasts inside the React tree. Unlike a native modal, they go with it on locking. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlays] = useState(createOverlayStore);
  return (
    <OverlayContext value={overlays}>
      <View style={styles.fill}>
        <ToastHost>
          <ConfirmHost>
            <OverlayStack>{children}</OverlayStack>
          </ConfirmHost>
        </ToastHost>
      </View>
    </OverlayContext>
  );
}

function OverlayStack({ children }: { children: ReactNode }) {
  const { subscribe, get, forget } = useHosted(OverlayContext);
  const entries = useSyncExternalStore(subscribe, get);
  const top = entries.findLast((entry) => entry.open);
  return (
    <>
      <Coverable covered={!!top} style={styles.fill}>
        {children}
      </Coverable>
      {entries.map((entry) => (
        <AppThemeProvider key={entry.id} scheme={entry.scheme}>
          <OverlayLayer entry={entry} onTop={entry === top} onGone={() => forget(entry.id)} />
        </AppThemeProvider>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
