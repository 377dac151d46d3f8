import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeScannerProps } from '../../views';

const SETTINGS: Record<BarcodeScannerProps['subject'], BarcodeSettings> = {
  license: { barcodeTypes: ['pdf417'] },
  vin: { barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr'] },
};

export function BarcodeScanner({ subject, torch, onScan, onError }: BarcodeScannerProps) {
  return (
    <CameraView
      facing="back"
      mute
      enableTorch={torch}
      barcodeScannerSettings={SETTINGS[subject]}
      // Android's `data` is text for display, without a license's separators; iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={() => onError()}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
