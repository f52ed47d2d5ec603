import { buildLogEntry } from './factories';

export function buildReportTargets(fields = {}) {
  return {
    effectiveDate: '2026-01-01',
    kcal: 2000,
    proteinG: 100,
    carbsG: 250,
    fatG: 66.7,
    fibreG: 25,
    micro: {
      b12: { min: 4, max: null },
      vitamin_a: { min: 700, max: 3000 },
      vitamin_d: { min: 15, max: 100 },
      vitamin_e: { min: 15, max: 1000 },
      niacin: { min: 14, max: 35 },
      folate: { min: 400, max: 1000 },
      calcium: { min: 1000, max: 2500 },
      iodine: { min: 150, max: 1100 },
      magnesium: { min: 320, max: 350 },
      sodium: { min: 0, max: 2300 },
    },
    ...fields,
  };
}

export function buildFoodEntry(nutrients, fields = {}) {
  return buildLogEntry({ nutrients, ...fields });
}

export function buildDoseEntry(nutrients, fields = {}) {
  return buildLogEntry({ foodId: null, grams: null, name: 'Dose', nutrients, isSupplement: true, ...fields });
}

export function buildReportDay(entries, fields = {}) {
  return { date: '2027-01-07', entries, targets: buildReportTargets(), isInProgress: false, ...fields };
}

export function buildSupplement(fields = {}) {
  return {
    id: 'supplement-1',
    kind: 'b12',
    name: 'Vitamin B12',
    labelAmounts: [{ code: 'b12', amount: 25, unit: 'µg' }],
    nutrients: { b12: 25 },
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    ...fields,
  };
}
