import { useTranslation } from 'react-i18next';

import type { Allergen, Cuisine, RecipeSummary } from '../../api/generated';
import { createAmount } from '../../domain/portions';
import { useAmountFormatter } from '../log/useAmountFormatter';
import { useFormatter } from '../shared/useFormatter';

type RecipeLabels = {
  /** "45 min" or "1 h 15 min". */
  formatDuration: (totalMinutes: number) => string;
  /** "30 min · 560 kcal". */
  formatTimeAndKcal: (recipe: RecipeSummary) => string;
  /** "1 serving" or "2¼ servings". */
  formatServings: (count: number) => string;
  /** "soy, gluten". */
  formatAllergens: (allergens: Allergen[]) => string;
  listCuisineOptions: () => { value: Cuisine; label: string }[];
};

export function useRecipeLabels(): RecipeLabels {
  const { t } = useTranslation(['recipes', 'common']);
  const { formatNutrient, language } = useFormatter();
  const { formatAmount } = useAmountFormatter();

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return [hours > 0 && t('hours', { hours }), minutes > 0 && t('minutes', { minutes })]
      .filter(Boolean)
      .join(' ');
  }

  return {
    formatDuration,
    formatTimeAndKcal: ({ minutes, kcal }) => `${formatDuration(minutes)} · ${formatNutrient('kcal', kcal)}`,
    formatServings: (count) => formatAmount(createAmount(count, { name: 'serving', grams: 1 })),
    formatAllergens: (allergens) =>
      allergens.map((allergen) => t(`common:allergens.${allergen}`).toLowerCase()).join(', '),
    listCuisineOptions: () => {
      const collator = new Intl.Collator(language);
      return Object.entries(t('cuisines', { returnObjects: true }))
        .map(([value, label]) => ({ value: value as Cuisine, label }))
        .sort((first, second) => collator.compare(first.label, second.label));
    },
  };
}
