import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';

/** Asks for the camera once, and checks again on a return from the settings. Null means not answered yet. */
export function useCameraPermission(): boolean | null {
  const { barcodeScanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void barcodeScanner.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void barcodeScanner.checkPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [barcodeScanner]);

  return isGranted;
}
