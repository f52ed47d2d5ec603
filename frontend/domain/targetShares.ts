import { getIntakeAmount } from './intake';
import { type Nutrient, type NutrientAmounts, nutrients } from './nutrients';
import { getTargetMinimum } from './targets';
import type { TargetsRead } from '../api/generated';

const MAX_SHARE_COUNT = 3;
const MIN_NOTABLE_SHARE = 0.05;

type TargetShare = { nutrient: Nutrient; share: number };

/** Returns the vitamins, minerals or fibre of whose daily target `amounts` supplies the most. */
export function listTopTargetShares(amounts: NutrientAmounts, targets: TargetsRead): TargetShare[] {
  return nutrients
    .filter(({ code, group }) => code === 'fibre' || group === 'vitamin' || group === 'mineral')
    .map((nutrient) => ({
      nutrient,
      share: getIntakeAmount(amounts, nutrient.code) / getTargetMinimum(targets, nutrient.code),
    }))
    .filter(({ share }) => Number.isFinite(share) && share >= MIN_NOTABLE_SHARE)
    .sort((first, second) => second.share - first.share)
    .slice(0, MAX_SHARE_COUNT);
}
