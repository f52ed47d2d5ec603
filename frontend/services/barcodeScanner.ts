export type BarcodeScanner = object;
