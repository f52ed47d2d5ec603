import fc from 'fast-check';

import { summarizeB12Week } from './b12Week';
import { calculateAllowances, calculateDeficits } from './deficits';
import { calculateIndicator } from './indicators';
import { buildFoodEntry, buildReportDay, buildReportTargets } from '../tests/reportFactories';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

const CODES = ['kcal', 'protein', 'fat', 'b12', 'calcium', 'magnesium', 'niacin', 'sodium', 'vitamin_a'];
const codeArbitrary = fc.constantFrom(...CODES);
const amountArbitrary = fc.oneof(fc.nat(500), fc.nat(200_000)).map((hundredths) => hundredths / 100);
const entryArbitrary = fc
  .tuple(fc.dictionary(codeArbitrary, amountArbitrary), fc.boolean())
  .map(([nutrients, isSupplement]) => buildFoodEntry(nutrients, { isSupplement }));
const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 6 });
const weekArbitrary = fc.array(
  entriesArbitrary.map((entries) => buildReportDay(entries)),
  { minLength: 7, maxLength: 7 },
);

function getState(entries, code, dayFields = {}) {
  return calculateIndicator([buildReportDay(entries, dayFields)], code).state;
}

it('gives a finite amount for any mix of known and unknown values', () => {
  fc.assert(
    fc.property(weekArbitrary, codeArbitrary, (days, code) => {
      expect(Number.isFinite(calculateIndicator(days, code).amount)).toBe(true);
    }),
  );
});

it('gives the same state for any order of entries', () => {
  fc.assert(
    fc.property(entriesArbitrary, codeArbitrary, (entries, code) => {
      expect(getState([...entries].reverse(), code)).toBe(getState(entries, code));
    }),
  );
});

it('never judges a day in progress as low', () => {
  fc.assert(
    fc.property(entriesArbitrary, codeArbitrary, (entries, code) => {
      expect(getState(entries, code, { isInProgress: true })).not.toBe('low');
    }),
  );
});

it('never lowers the state when an entry is added', () => {
  const ranks = { low: 0, insufficientData: 0, ok: 1, high: 2 };
  fc.assert(
    fc.property(entriesArbitrary, entryArbitrary, codeArbitrary, (entries, entry, code) => {
      expect(ranks[getState([...entries, entry], code)]).toBeGreaterThanOrEqual(
        ranks[getState(entries, code)],
      );
    }),
  );
});

it('gives the same average when an empty day is added', () => {
  fc.assert(
    fc.property(weekArbitrary, codeArbitrary, (days, code) => {
      const { amount } = calculateIndicator([...days, buildReportDay([])], code);
      expect(amount).toBe(calculateIndicator(days, code).amount);
    }),
  );
});

it('leaves no deficit after a food that supplies the deficits', () => {
  const targets = buildReportTargets();
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const food = buildFoodEntry(calculateDeficits(entries, targets, CODES));
      expect(calculateDeficits([...entries, food], targets, CODES)).toEqual({});
    }),
  );
});

it('makes no nutrient high with a food that uses up the allowances', () => {
  fc.assert(
    fc.property(entriesArbitrary, codeArbitrary, (entries, code) => {
      const food = buildFoodEntry(calculateAllowances(entries, buildReportTargets()));
      expect(getState([...entries, food], code) === 'high').toBe(getState(entries, code) === 'high');
    }),
  );
});

it('gives each day the same B12 in the week grid as in the report', () => {
  fc.assert(
    fc.property(weekArbitrary, fc.nat(6), (days, index) => {
      const { amount } = calculateIndicator([days[index]], 'b12');
      expect(summarizeB12Week(days).days[index].totalUg).toBeCloseTo(amount);
    }),
  );
});
