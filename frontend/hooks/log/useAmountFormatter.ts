import { useTranslation } from 'react-i18next';

import type { FoodRead, Portion } from '../../api/generated';
import { type FoodAmount, getPortionCount, isHouseholdMeasure } from '../../domain/portions';
import { useFormatter } from '../shared/useFormatter';

/** Counts up to this one take the singular: "½ cup", "1 cup". The margin absorbs floating-point error. */
const MAX_SINGULAR_COUNT = 1.001;

type AmountFormatter = {
  /** "cups". A name without a translation, such as USDA's "cup, chopped", stays as it is. */
  formatUnit: (portion: Portion | null, count?: number) => string;
  /** "½ cup" or "52 g". */
  formatAmount: (amount: FoodAmount) => string;
  /** "½ cup · 52 g" or "52 g". */
  formatAmountWithGrams: (amount: FoodAmount) => string;
  /** "230 kcal", or null if the food's kcal are unknown. */
  formatKcal: (food: FoodRead, amount: FoodAmount) => string | null;
};

export function useAmountFormatter(): AmountFormatter {
  const { t } = useTranslation('portions');
  const { formatFraction, formatNumber, formatNutrient } = useFormatter();

  function formatUnit(portion: Portion | null, count = 1): string {
    if (portion === null) return 'g';
    return t(portion.name, { count: count > MAX_SINGULAR_COUNT ? 2 : 1, defaultValue: portion.name });
  }

  function formatAmount(amount: FoodAmount): string {
    const count = getPortionCount(amount);
    const countText = isHouseholdMeasure(amount.portion) ? formatFraction(count) : formatNumber(count);
    return `${countText} ${formatUnit(amount.portion, count)}`;
  }

  function formatAmountWithGrams(amount: FoodAmount): string {
    if (!isHouseholdMeasure(amount.portion)) return formatAmount(amount);
    return `${formatAmount(amount)} · ${formatAmount({ ...amount, portion: null })}`;
  }

  function formatKcal({ per100g }: FoodRead, { grams }: FoodAmount): string | null {
    return 'kcal' in per100g ? formatNutrient('kcal', (per100g.kcal * grams) / 100) : null;
  }

  return { formatUnit, formatAmount, formatAmountWithGrams, formatKcal };
}
