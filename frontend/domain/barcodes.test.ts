import { normalizeBarcode } from './barcodes';

it.each(['036000291452', '0036000291452', '00036000291452', '0 36000 29145 2'])(
  'reads %p as one EAN-13 code',
  (text) => {
    expect(normalizeBarcode(text)).toBe('0036000291452');
  },
);

it.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('expands the UPC-E code %s to %s', (text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

it.each(['96385074', '4006381333931'])('keeps the EAN code %s', (text) => {
  expect(normalizeBarcode(text)).toBe(text);
});

it.each(['', '12345', '4006381333932', 'https://example.com'])('rejects %p', (text) => {
  expect(normalizeBarcode(text)).toBeNull();
});
