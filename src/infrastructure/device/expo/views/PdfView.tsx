import { requireNativeModule } from 'expo';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../../views';

/** The app's own native module, in modules/pdf-check. */
interface PdfCheck {
  canOpenAsync(uri: string): Promise<boolean>;
}

const isAndroid = Platform.OS === 'android';

/** Mounts the renderer only for a file that opens: a password crashes it on Android, and goes unreported on iOS. */
export function PdfView({ uri, label, onLoad, onError }: PdfViewProps) {
  const [checkedUri, setCheckedUri] = useState<string>();
  const settle = useEffectEvent((opens: boolean) => {
    if (!opens) return onError();
    setCheckedUri(uri);
    onLoad();
  });

  useEffect(() => {
    let isCurrent = true;
    requireNativeModule<PdfCheck>('PdfCheck')
      .canOpenAsync(uri)
      .catch(() => false)
      .then((opens) => isCurrent && settle(opens));
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    // Android's pages are bare bitmaps, so the label stands for them; iOS reads out the text itself.
    <View accessible={isAndroid} accessibilityRole="image" accessibilityLabel={label} style={styles.fill}>
      {checkedUri === uri && (
        // Android's renderer takes the URI for a path.
        <PdfRendererView source={isAndroid ? decodeURIComponent(uri) : uri} onError={onError} style={styles.fill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
