/** What a day still lacks, and what it still has room for. The server suggests foods from both. */
import { hasSufficientData } from './indicators';
import {
  type IntakeSource,
  isAbove,
  isBelow,
  sumIntake,
  sumLimitedIntake,
  UPPER_LIMIT_SCOPES,
} from './intake';
import type { NutrientAmounts, NutrientCode } from './nutrients';
import { REPORT_CODES } from './reportSections';
import { getTargetMaximum, getTargetMinimum } from './targets';
import type { TargetsRead } from '../api/generated';

/** Any food supplies these, so a shortfall needs no suggestion. */
const ENERGY_CODES: NutrientCode[] = ['kcal', 'carbs', 'fat'];
/** Nearly every food has a trace of sodium or fat, so an exceeded maximum leaves this share of itself. */
const TRACE_ALLOWANCE_SHARE = 0.05;

/** Unfortified plant foods cannot meet the minimums of these nutrients. */
export const SUPPLEMENT_DEPENDENT_CODES = ['b12', 'vitamin_d', 'iodine'] as const;

export function listSuggestableCodes(targets: TargetsRead): NutrientCode[] {
  return REPORT_CODES.filter((code) => !ENERGY_CODES.includes(code) && getTargetMinimum(targets, code) > 0);
}

/** Returns the amounts that are missing from the minimums of `codes`. */
export function calculateDeficits(
  sources: IntakeSource[],
  targets: TargetsRead,
  codes: NutrientCode[],
): NutrientAmounts {
  const deficits: NutrientAmounts = {};
  for (const code of codes) {
    const amount = sumIntake(sources, code);
    const minimum = getTargetMinimum(targets, code);
    if (isBelow(amount, minimum)) deficits[code] = minimum - amount;
  }
  return deficits;
}

/** Lists the suggestable nutrients whose shortfall would be real, and not a gap in the food data. */
export function listMeasurableCodes(sources: IntakeSource[], targets: TargetsRead): NutrientCode[] {
  return listSuggestableCodes(targets).filter((code) => hasSufficientData(sources, code));
}

/** Returns the most that further foods may add: the kcal left, and the room below each maximum. */
export function calculateAllowances(sources: IntakeSource[], targets: TargetsRead): NutrientAmounts {
  const allowances: NutrientAmounts = {};
  for (const code of REPORT_CODES) {
    const maximum = getTargetMaximum(targets, code);
    const scope = UPPER_LIMIT_SCOPES[code];
    if (maximum === null || scope === 'supplements') continue;
    const amount = sumLimitedIntake(sources, code);
    allowances[scope ?? code] = isAbove(amount, maximum)
      ? maximum * TRACE_ALLOWANCE_SHARE
      : Math.max(0, maximum - amount);
  }
  return { ...allowances, kcal: Math.max(0, targets.kcal - sumIntake(sources, 'kcal')) };
}
