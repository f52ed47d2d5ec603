import { Button } from 'frontend/components/ui/Button';
import type { BarcodeScanner, CameraPreviewProps } from 'frontend/services/barcodeScanner';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAMERA_PERMISSION_KEY, SAMPLE_UPC_A } from './barcodeSettings';

function CameraPreview({ onScan }: CameraPreviewProps): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.preview]}>
      <Button
        isCompact
        variant="raised"
        icon="barcode-outline"
        label="Simulate a scan"
        onPress={() => onScan(SAMPLE_UPC_A)}
      />
    </View>
  );
}

async function checkPermission(): Promise<boolean> {
  return localStorage.getItem(CAMERA_PERMISSION_KEY) !== 'denied';
}

/** Has no camera. Its button reports one sample barcode. */
export const barcodeScanner: BarcodeScanner = {
  checkPermission,
  requestPermission: checkPermission,
  CameraPreview,
};

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center' },
});
