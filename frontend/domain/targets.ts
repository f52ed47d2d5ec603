import type { CalendarDate } from './dates';
import type { TargetsRead } from '../api/generated';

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
