const FRACTION_GLYPHS: Record<string, string> = {
  '¼': '1/4',
  '½': '1/2',
  '¾': '3/4',
  '⅓': '1/3',
  '⅔': '2/3',
  '⅛': '1/8',
};
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*\/\s*([1-9]\d*)$/;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const FRACTION_TOLERANCE = 0.005;

export type DecimalSeparator = '.' | ',';

/**
 * Parses a number as people type it: "85,1", " 150 ", "1/2", "1½". Returns NaN for anything else.
 * Either separator marks decimals, except in the form "1,000", where `decimalSeparator` decides.
 */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number {
  const input = text.replace(/[¼½¾⅓⅔⅛]/, (glyph) => ` ${FRACTION_GLYPHS[glyph]}`).trim();
  const fraction = FRACTION_PATTERN.exec(input);
  if (fraction) {
    return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);
  }
  if (decimalSeparator === '.' && COMMA_GROUPED_PATTERN.test(input)) {
    return Number(input.replaceAll(',', ''));
  }
  if (decimalSeparator === ',' && POINT_GROUPED_PATTERN.test(input)) {
    return Number(input.replaceAll('.', '').replace(',', '.'));
  }
  return DECIMAL_PATTERN.test(input) ? Number(input.replace(',', '.')) : NaN;
}

/** Returns "1½" for 1.5, or null when `value` has no kitchen fraction. */
export function formatAsFraction(value: number): string | null {
  const wholePart = Math.floor(value);
  const glyph = Object.keys(FRACTION_GLYPHS).find(
    (candidate) => Math.abs(parseNumber(candidate, '.') - (value - wholePart)) < FRACTION_TOLERANCE,
  );
  return glyph ? `${wholePart || ''}${glyph}` : null;
}

/** Small amounts need decimals: 0.95 µg of B12 is neither 0 nor 1. */
export function getDisplayDecimals(value: number): number {
  if (Math.abs(value) >= 100) return 0;
  return Math.abs(value) >= 1 ? 1 : 2;
}
