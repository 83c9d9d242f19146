import { type BarcodeSettings, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { QrCameraProps } from './types';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function QrCamera({ onScan }: QrCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
