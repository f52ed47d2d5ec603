import sumBy from 'lodash/sumBy';

import type { NutrientAmounts, NutrientCode } from './nutrients';
import type { LogEntryRead } from '../api/generated';

/** 60 mg of tryptophan equal 1 mg of niacin, and the catalogue stores tryptophan in grams. */
const NIACIN_MG_PER_TRYPTOPHAN_G = 1000 / 60;
/** Absorbs floating-point error, so that ten entries of 0.4 µg reach 4 µg. */
const COMPARISON_TOLERANCE = 1e-9;

type UpperLimitScope = 'retinol' | 'folic_acid' | 'supplements';

/** The upper limits that cover one form or one source only. Every other limit covers the whole intake. */
export const UPPER_LIMIT_SCOPES: Partial<Record<NutrientCode, UpperLimitScope>> = {
  vitamin_a: 'retinol',
  folate: 'folic_acid',
  magnesium: 'supplements',
  niacin: 'supplements',
  vitamin_e: 'supplements',
};

/** A log entry, or a dose that is still due. */
export type IntakeSource = Pick<LogEntryRead, 'nutrients' | 'unknownKcalShares' | 'isSupplement'>;

export function isBelow(amount: number, threshold: number): boolean {
  return amount < threshold - COMPARISON_TOLERANCE;
}

export function isAbove(amount: number, maximum: number | null): boolean {
  return maximum !== null && isBelow(maximum, amount);
}

/** Returns the amount that counts towards the minimum of `code`. Niacin is counted in equivalents. */
export function getIntakeAmount(amounts: NutrientAmounts, code: NutrientCode): number {
  const amount = amounts[code] ?? 0;
  return code === 'niacin' ? amount + (amounts.tryptophan ?? 0) * NIACIN_MG_PER_TRYPTOPHAN_G : amount;
}

export function sumIntake(sources: IntakeSource[], code: NutrientCode): number {
  return sumBy(sources, (source) => getIntakeAmount(source.nutrients, code));
}

/** Returns the part of the intake that counts towards the maximum of `code`. */
export function sumLimitedIntake(sources: IntakeSource[], code: NutrientCode): number {
  const scope = UPPER_LIMIT_SCOPES[code];
  if (scope === 'supplements') {
    return sumBy(sources, (source) => (source.isSupplement ? (source.nutrients[code] ?? 0) : 0));
  }
  return sumBy(sources, (source) => source.nutrients[scope ?? code] ?? 0);
}

/**
 * True if `source`, or one of its ingredients, has no value for `code`.
 * A supplement's label lists all that it contains, so only a food can have an unknown value.
 */
export function isValueUnknown(source: IntakeSource, code: NutrientCode): boolean {
  if (source.isSupplement) return false;
  return !(code in source.nutrients) || source.unknownKcalShares?.[code] !== undefined;
}

/** Returns the kcal of the foods, and of the recipes' ingredients, that have no value for `code`. */
export function sumUnknownKcal(sources: IntakeSource[], code: NutrientCode): number {
  return sumBy(
    sources.filter((source) => isValueUnknown(source, code)),
    (source) => (source.nutrients.kcal ?? 0) * (source.unknownKcalShares?.[code] ?? 1),
  );
}
