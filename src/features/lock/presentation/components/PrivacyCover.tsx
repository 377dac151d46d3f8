import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Coverable } from '@/components/ui/Coverable';
import { useDevice } from '@/src/infrastructure/device/DeviceContext';
import { ignore } from '@/src/shared/queue';

import { BrandPage } from './BrandPage';

/** Covers the app while it is away, so that neither the switcher nor the first frame on return shows the vault. */
export function PrivacyCover({ children }: { children: ReactNode }) {
  const { lifecycle, display } = useDevice();
  const away = useSyncExternalStore(lifecycle.onChange, lifecycle.current) === 'background';

  useEffect(() => {
    // Asked for on each return, since Android may have made a new activity.
    if (!away) display.hideFromSwitcher().catch(ignore);
  }, [away, display]);

  return (
    <>
      <Coverable covered={away} style={styles.fill}>
        {children}
      </Coverable>
      {away && (
        <View style={StyleSheet.absoluteFill}>
          <BrandPage />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
