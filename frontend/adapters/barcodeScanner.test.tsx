import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { barcodeScanner } from './barcodeScanner';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

it('scans product barcodes only', () => {
  render(<barcodeScanner.CameraPreview onScan={jest.fn()} />);
  expect(screen.root).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'],
  });
});

it('reports the digits of a scanned barcode', () => {
  const onScan = jest.fn();
  render(<barcodeScanner.CameraPreview onScan={onScan} />);
  fireEvent(screen.root, 'barcodeScanned', { type: 'ean13', data: '036000291452' });
  expect(onScan).toHaveBeenCalledWith('036000291452');
});

it.each([true, false])('returns the answer %p to the permission prompt', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await barcodeScanner.requestPermission()).toBe(granted);
});

it('checks the permission without a prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockClear();
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await barcodeScanner.checkPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
