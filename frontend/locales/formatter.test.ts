import fc from 'fast-check';

import { formatters } from './formatter';
import { scaleAmounts } from '../domain/nutrients';

const { en, es } = formatters;

it('shows 250 g of a food with 0.38 µg B12 per 100 g as 0.95 µg', () => {
  expect(en.formatNutrient('b12', scaleAmounts({ b12: 0.38 }, 2.5).b12)).toBe('0.95 µg');
});

it.each([
  ['kcal', 1767.4, '1,767 kcal'],
  ['kcal', 12.6, '13 kcal'],
  ['protein', 13.53, '13.5 g'],
  ['calcium', 640.4, '640 mg'],
])('formats %s of %p as %p', (code, amount, expected) => {
  expect(en.formatNutrient(code, amount)).toBe(expected);
});

it('writes a decimal comma in a Spanish field', () => {
  expect(es.formatInput(120.5)).toBe('120,5');
});

it.each([en, es])('reads back every field text that it writes in $language', (formatter) => {
  const values = fc
    .tuple(fc.nat(9_999_999), fc.nat(4))
    .map(([digits, decimalCount]) => digits / 10 ** decimalCount);
  fc.assert(
    fc.property(values, (value) => {
      expect(formatter.parseInput(formatter.formatInput(value))).toBe(value);
    }),
    { seed: 1 },
  );
});

it('leaves the field of an unknown value blank', () => {
  expect([en.formatInput(undefined), en.formatInput(0)]).toEqual(['', '0']);
});

it('writes a date in each language', () => {
  expect([en, es].map((formatter) => formatter.formatDate('2027-01-08', 'long'))).toEqual([
    'Friday 8 January',
    'Viernes, 8 de enero',
  ]);
});

it('uses the English name where there is no Spanish one', () => {
  expect([es.getName({ name: 'Kale', nameEs: 'Col rizada' }), es.getName({ name: 'Kale' })]).toEqual([
    'Col rizada',
    'Kale',
  ]);
});
