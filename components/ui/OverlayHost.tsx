import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppThemeProvider } from '@/src/infrastructure/theme/AppThemeProvider';

import { ConfirmHost } from './ConfirmHost';
import { Coverable } from './Coverable';
import { OverlayContext, type OverlayEntry } from './OverlayContext';
import { OverlayLayer } from './OverlayLayer';
import { ToastHost } from './ToastHost';

/** Draws sheets, dialogs and toasts inside the React tree. Unlike a native modal, they go with it when the app locks. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const top = entries.findLast((entry) => entry.open);
  const forget = (id: string) => setEntries((all) => all.filter((entry) => entry.id !== id));

  return (
    <OverlayContext value={setEntries}>
      <View style={styles.fill}>
        <ToastHost>
          <ConfirmHost>
            <Coverable covered={!!top} style={styles.fill}>
              {children}
            </Coverable>
            {entries.map((entry) => (
              <AppThemeProvider key={entry.id} scheme={entry.scheme}>
                <OverlayLayer entry={entry} onTop={entry === top} onGone={() => forget(entry.id)} />
              </AppThemeProvider>
            ))}
          </ConfirmHost>
        </ToastHost>
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
