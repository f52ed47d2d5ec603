import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScanner, CameraPreviewProps } from '../services/barcodeScanner';

const PRODUCT_BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

function CameraPreview({ onScan }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={PRODUCT_BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const barcodeScanner: BarcodeScanner = {
  checkPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraPreview,
};
