import { nutrientCatalogue } from '../api/generated/nutrientCatalogue';

export type Nutrient = (typeof nutrientCatalogue)[number];
export type NutrientCode = Nutrient['code'];
/** An absent key means that the amount is unknown, not zero. */
export type NutrientAmounts = Record<string, number>;

export const nutrients: readonly Nutrient[] = nutrientCatalogue;
export const MACRO_CODES = ['protein', 'carbs', 'fat'] as const;

const nutrientsByCode = Object.fromEntries(nutrients.map((nutrient) => [nutrient.code, nutrient])) as Record<
  NutrientCode,
  Nutrient
>;

export function getNutrient(code: NutrientCode): Nutrient {
  return nutrientsByCode[code];
}

export function scaleAmounts(amounts: NutrientAmounts, factor: number): NutrientAmounts {
  return Object.fromEntries(Object.entries(amounts).map(([code, amount]) => [code, amount * factor]));
}

export function sumAmounts(amountMaps: NutrientAmounts[]): NutrientAmounts {
  const totals: NutrientAmounts = {};
  for (const amounts of amountMaps) {
    for (const [code, amount] of Object.entries(amounts)) {
      totals[code] = (totals[code] ?? 0) + amount;
    }
  }
  return totals;
}
