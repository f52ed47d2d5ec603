import fc from 'fast-check';

import { convertFromCm, convertFromKg, convertToCm, convertToKg, isUnderweight } from './bodyMeasurements';

const OPTIONS = { seed: 2027 };

it('shows every weight typed in pounds unchanged after storing it', () => {
  const property = fc.property(fc.integer({ min: 661, max: 6614 }), (tenths) => {
    expect(convertFromKg(convertToKg(tenths / 10, 'imperial'), 'imperial')).toBe(tenths / 10);
  });
  fc.assert(property, OPTIONS);
});

it('shows every height typed in feet and inches unchanged after storing it', () => {
  const amountsArbitrary = fc.record({ height: fc.integer({ min: 4, max: 7 }), inches: fc.nat(11) });
  const property = fc.property(amountsArbitrary, (amounts) => {
    expect(convertFromCm(convertToCm(amounts, 'imperial'), 'imperial')).toEqual(amounts);
  });
  fc.assert(property, OPTIONS);
});

it("converts the bounds in pounds to the server's bounds", () => {
  expect([convertToKg(66.1, 'imperial'), convertToKg(661.4, 'imperial')]).toEqual([30, 300]);
});

it('keeps the stored weight when its displayed amount is unchanged', () => {
  expect(convertToKg(132.3, 'imperial', 60)).toBe(60);
});

it('keeps the stored height when its displayed amounts are unchanged', () => {
  expect(convertToCm({ height: 5, inches: 5 }, 'imperial', 166)).toBe(166);
});

it('shows 182 cm as 6 ft 0 in, not 5 ft 12 in', () => {
  expect(convertFromCm(182, 'imperial')).toEqual({ height: 6, inches: 0 });
});

it.each([
  [73.9, true],
  [74, false],
])('classifies %s kg at 200 cm as underweight: %s', (weightKg, expected) => {
  expect(isUnderweight({ heightCm: 200, weightKg })).toBe(expected);
});
