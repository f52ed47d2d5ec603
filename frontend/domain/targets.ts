import type { CalendarDate } from './dates';
import type { IntakeRangeRead, TargetsRead } from '../api/generated';

/** Energy is high above this multiple of its target. */
const HIGH_TARGET_RATIO = 1.1;
/** The tops of the National Academies' Acceptable Macronutrient Distribution Ranges. */
const MACRO_LIMITS: Record<string, { energyShare: number; kcalPerGram: number } | undefined> = {
  protein: { energyShare: 0.35, kcalPerGram: 4 },
  carbs: { energyShare: 0.65, kcalPerGram: 4 },
  fat: { energyShare: 0.35, kcalPerGram: 9 },
};

/** Returns the targets that applied on `date`. Earlier days use the first targets, which onboarding creates. */
export function getTargetsForDate(history: TargetsRead[], date: CalendarDate): TargetsRead {
  return history.findLast((targets) => targets.effectiveDate <= date) ?? history[0];
}

/** Returns the daily minimum of the nutrient `code`, or 0 if it has none. */
export function getTargetMinimum(targets: TargetsRead, code: string): number {
  const macroMinimums: Record<string, number> = {
    kcal: targets.kcal,
    protein: targets.proteinG,
    carbs: targets.carbsG,
    fat: targets.fatG,
    fibre: targets.fibreG,
  };
  return macroMinimums[code] ?? targets.micro[code]?.min ?? 0;
}

/** Returns the daily maximum of the nutrient `code`, or null if it has none. */
export function getTargetMaximum(targets: TargetsRead, code: string): number | null {
  if (code === 'kcal') return targets.kcal * HIGH_TARGET_RATIO;
  const macroLimit = MACRO_LIMITS[code];
  if (!macroLimit) return targets.micro[code]?.max ?? null;

  const rangeMaximum = (targets.kcal * macroLimit.energyShare) / macroLimit.kcalPerGram;
  // A member's own target can exceed the range. Reaching that target must not read as high.
  return Math.max(rangeMaximum, getTargetMinimum(targets, code) * HIGH_TARGET_RATIO);
}

/** Returns the amount that fills a bar: the minimum, else the maximum, else null. */
export function getReferenceAmount({ min, max }: IntakeRangeRead): number | null {
  return min > 0 ? min : max;
}
