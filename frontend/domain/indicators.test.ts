import { buildReportDays, calculateIndicator } from './indicators';
import { buildDoseEntry, buildFoodEntry, buildReportDay, buildReportTargets } from '../tests/reportFactories';

function calculateDayIndicator(code, entries, dayFields = {}) {
  return calculateIndicator([buildReportDay(entries, dayFields)], code);
}

function buildCalciumDay(calcium, fields = {}) {
  return buildReportDay([buildFoodEntry({ calcium })], fields);
}

describe('thresholds', () => {
  it.each([
    ['calcium', 699, 'low'],
    ['calcium', 700, 'ok'],
    ['calcium', 2500, 'ok'],
    ['calcium', 2501, 'high'],
    ['b12', 1, 'low'],
    ['b12', 5000, 'ok'],
    ['kcal', 1399, 'low'],
    ['kcal', 2200, 'ok'],
    ['kcal', 2201, 'high'],
    ['protein', 69, 'low'],
    ['protein', 175, 'ok'],
    ['protein', 176, 'high'],
    ['carbs', 325, 'ok'],
    ['carbs', 326, 'high'],
    ['fat', 77, 'ok'],
    ['fat', 78, 'high'],
    ['fibre', 90, 'ok'],
    ['sodium', 0, 'ok'],
    ['sodium', 2301, 'high'],
  ])('judges %s of %d as %s', (code, amount, expectedState) => {
    expect(calculateDayIndicator(code, [buildFoodEntry({ [code]: amount })]).state).toBe(expectedState);
  });

  it('ignores floating-point error at a threshold', () => {
    const entries = [0.7, 0.7, 0.7, 0.7].map((b12) => buildFoodEntry({ b12: b12 - Number.EPSILON }));

    expect(calculateDayIndicator('b12', entries).state).toBe('ok');
  });

  it('accepts an overridden macro target that lies above the distribution range', () => {
    const targets = buildReportTargets({ proteinG: 200 });

    expect(calculateDayIndicator('protein', [buildFoodEntry({ protein: 200 })], { targets }).state).toBe(
      'ok',
    );
  });
});

describe('time of day', () => {
  it.each([
    ['2027-01-07', 0, 'low'],
    ['2027-01-08', 17, 'inProgress'],
    ['2027-01-08', 18, 'low'],
    ['2027-01-09', 23, 'inProgress'],
  ])('judges a shortfall on %s at hour %d of 8 January as %s', (date, hour, expectedState) => {
    const log = { [date]: [buildFoodEntry({ calcium: 100 })] };
    const days = buildReportDays(log, [buildReportTargets()], { date: '2027-01-08', hour });

    expect(calculateIndicator(days, 'calcium').state).toBe(expectedState);
  });

  it('judges an excess as high while the day is in progress', () => {
    const indicator = calculateDayIndicator('sodium', [buildFoodEntry({ sodium: 3000 })], {
      isInProgress: true,
    });

    expect(indicator.state).toBe('high');
  });

  it('judges a past day against the targets of that day', () => {
    const history = [buildReportTargets(), buildReportTargets({ effectiveDate: '2027-01-08', kcal: 1500 })];
    const log = { '2027-01-07': [buildFoodEntry({ kcal: 2000 })] };
    const days = buildReportDays(log, history, { date: '2027-01-08', hour: 12 });

    expect(calculateIndicator(days, 'kcal')).toMatchObject({ min: 2000, state: 'ok' });
  });
});

describe('upper limit scopes', () => {
  it.each([
    ['vitamin_a', { vitamin_a: 5000, retinol: 0 }, 'ok'],
    ['vitamin_a', { vitamin_a: 5000, retinol: 3001 }, 'high'],
    ['folate', { folate: 1800, folic_acid: 0 }, 'ok'],
    ['folate', { folate: 1800, folic_acid: 1001 }, 'high'],
  ])('judges %s from %j as %s', (code, amounts, expectedState) => {
    expect(calculateDayIndicator(code, [buildFoodEntry(amounts)]).state).toBe(expectedState);
  });

  describe.each(['magnesium', 'niacin', 'vitamin_e'])('%s', (code) => {
    it('is never high from food', () => {
      expect(calculateDayIndicator(code, [buildFoodEntry({ [code]: 1500 })]).state).toBe('ok');
    });

    it('is high from a supplement', () => {
      expect(calculateDayIndicator(code, [buildDoseEntry({ [code]: 1500 })]).state).toBe('high');
    });
  });
});

describe('amounts', () => {
  it('counts 60 mg of tryptophan as 1 mg of niacin', () => {
    expect(
      calculateDayIndicator('niacin', [buildFoodEntry({ niacin: 4, tryptophan: 0.6 })]).amount,
    ).toBeCloseTo(14);
  });

  it('adds a dose to the amount from food', () => {
    const entries = [buildFoodEntry({ b12: 1 }), buildDoseEntry({ b12: 25 })];

    expect(calculateDayIndicator('b12', entries).amount).toBe(26);
  });
});

describe('unknown values', () => {
  it('sums the known values and marks the total incomplete', () => {
    const entries = [buildFoodEntry({ protein: 9 }), buildFoodEntry({ kcal: 50 })];

    expect(calculateDayIndicator('protein', entries)).toMatchObject({ amount: 9, isIncomplete: true });
  });

  it('treats a value of 0 as known', () => {
    expect(calculateDayIndicator('protein', [buildFoodEntry({ protein: 0 })]).isIncomplete).toBe(false);
  });

  it('does not mark a total incomplete because of a dose', () => {
    const entries = [buildFoodEntry({ protein: 9 }), buildDoseEntry({ b12: 25 })];

    expect(calculateDayIndicator('protein', entries).isIncomplete).toBe(false);
  });

  it.each([
    [300, 10, 'low'],
    [301, 10, 'insufficientData'],
    [900, 150, 'ok'],
  ])(
    'judges %d of 1,000 kcal without iodine data, and %d µg, as %s',
    (unknownKcal, iodine, expectedState) => {
      const entries = [
        buildFoodEntry({ kcal: 1000 - unknownKcal, iodine }),
        buildFoodEntry({ kcal: unknownKcal }),
      ];

      expect(calculateDayIndicator('iodine', entries).state).toBe(expectedState);
    },
  );

  it.each([
    [0.6, 10, 'low'],
    [0.61, 10, 'insufficientData'],
    [1, 150, 'ok'],
  ])(
    'judges a recipe of half the kcal, with an unknown share of %d and %d µg of iodine, as %s',
    (unknownShare, iodine, expectedState) => {
      const entries = [
        buildFoodEntry({ kcal: 500, iodine }, { unknownKcalShares: { iodine: unknownShare } }),
        buildFoodEntry({ kcal: 500, iodine: 0 }),
      ];

      expect(calculateDayIndicator('iodine', entries).state).toBe(expectedState);
    },
  );

  it('marks a total as incomplete if an ingredient of a recipe has no value', () => {
    const recipeEntry = buildFoodEntry({ kcal: 500, calcium: 80 }, { unknownKcalShares: { calcium: 0.1 } });

    expect(calculateDayIndicator('calcium', [recipeEntry])).toMatchObject({ amount: 80, isIncomplete: true });
  });

  it('judges B12 even if no food has a value', () => {
    expect(calculateDayIndicator('b12', [buildFoodEntry({ kcal: 1800 })]).state).toBe('low');
  });
});

describe('averages', () => {
  it('covers only the days that have entries', () => {
    const days = [buildCalciumDay(600), buildReportDay([]), buildCalciumDay(1000)];

    expect(calculateIndicator(days, 'calcium')).toMatchObject({ amount: 800, state: 'ok' });
  });

  it('is 0 if no day has entries', () => {
    expect(calculateIndicator([buildReportDay([]), buildReportDay([])], 'calcium').amount).toBe(0);
  });

  it('is in progress if only the unfinished day makes it low', () => {
    const days = [buildCalciumDay(1000), buildCalciumDay(100, { isInProgress: true })];

    expect(calculateIndicator(days, 'calcium').state).toBe('inProgress');
  });

  it('is low if the finished days are low too', () => {
    const days = [buildCalciumDay(500), buildCalciumDay(100, { isInProgress: true })];

    expect(calculateIndicator(days, 'calcium').state).toBe('low');
  });
});
