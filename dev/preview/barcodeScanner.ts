import type { BarcodeScanner } from 'frontend/services/barcodeScanner';

export const barcodeScanner: BarcodeScanner = {};
