import type { ComponentType } from 'react';

/** The camera's picture, which fills its parent. `onScan` repeats for as long as a barcode is in view. */
export type CameraPreviewProps = { onScan: (text: string) => void };

export type BarcodeScanner = {
  /** Resolves to whether the camera is allowed, without showing a prompt. */
  checkPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  CameraPreview: ComponentType<CameraPreviewProps>;
};
