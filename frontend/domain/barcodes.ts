const BARCODE_PATTERN = /^(\d{8}|\d{12,13}|0\d{13})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;

/** GS1's check: from the right, the digits weigh 1 and 3 in turn and sum to a multiple of 10. */
function hasValidCheckDigit(digits: string): boolean {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return products.reduce((sum, product) => sum + product) % 10 === 0;
}

/** UPC-E is a UPC-A code without a run of zeros. Its seventh digit tells where that run belongs. */
function expandUpcE(digits: string): string {
  const [zeroRunCode, checkDigit] = digits.slice(6);
  if (zeroRunCode <= '2') return `${digits.slice(0, 3)}${zeroRunCode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (zeroRunCode >= '5') return `${digits.slice(0, 6)}0000${zeroRunCode}${checkDigit}`;
  const runIndex = Number(zeroRunCode) + 1;
  return `${digits.slice(0, runIndex)}00000${digits.slice(runIndex, 6)}${checkDigit}`;
}

/**
 * Returns the one form in which a product's code is stored: EAN-13 for UPC-A, UPC-E and EAN-13, and EAN-8 as
 * it is. Returns null for a wrong length or check digit.
 */
export function normalizeBarcode(text: string): string | null {
  const typedDigits = text.replace(/[\s-]/g, '');
  if (!BARCODE_PATTERN.test(typedDigits)) return null;
  const isUpcE = UPC_E_PATTERN.test(typedDigits) && hasValidCheckDigit(expandUpcE(typedDigits));
  const digits = isUpcE ? expandUpcE(typedDigits) : typedDigits;
  if (!hasValidCheckDigit(digits)) return null;
  return digits.length === EAN_8_LENGTH ? digits : `0${digits}`.slice(-EAN_13_LENGTH);
}
