import type { BarcodeScanner } from '../services/barcodeScanner';

export const barcodeScanner: BarcodeScanner = {};
