import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AllergenFilter } from './AllergenFilter';
import { useUser } from '../../context/AccountContext';
import { MEALS } from '../../domain/logDays';
import type { RecipeFilters } from '../../domain/recipeFilters';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Chip, ChipScroller } from '../ui/Chip';
import type { Option } from '../ui/SegmentedControl';
import { Select } from '../ui/Select';

const KCAL_LIMITS = [200, 300, 400, 500, 600, 800];
const MINUTE_LIMITS = [15, 30, 45, 60];
const CLAIM_NUTRIENTS = ['protein', 'iron', 'calcium', 'ala'] as const;

type SelectName = 'mealType' | 'maxKcal' | 'maxMinutes' | 'cuisine' | 'richIn';
type Props = { filters: RecipeFilters; onChange: (changes: Partial<RecipeFilters>) => void };

export function RecipeFilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { formatNutrient } = useFormatter();
  const { formatDuration, listCuisineOptions } = useRecipeLabels();
  const hasAllergens = useUser().allergens.length > 0;

  const selects: { name: SelectName; options: Option<RecipeFilters[SelectName]>[] }[] = [
    { name: 'mealType', options: MEALS.map((value) => ({ value, label: t(`common:meals.${value}`) })) },
    {
      name: 'maxKcal',
      options: KCAL_LIMITS.map((value) => ({
        value,
        label: t('filters.upTo', { limit: formatNutrient('kcal', value) }),
      })),
    },
    {
      name: 'maxMinutes',
      options: MINUTE_LIMITS.map((value) => ({
        value,
        label: t('filters.upTo', { limit: formatDuration(value) }),
      })),
    },
    { name: 'cuisine', options: listCuisineOptions() },
    { name: 'richIn', options: CLAIM_NUTRIENTS.map((value) => ({ value, label: t(`richIn.${value}`) })) },
  ];
  // It comes early for a member whose profile switches it on, so that it shows without scrolling.
  const allergenFilter = (
    <AllergenFilter
      value={filters.excludedAllergens}
      onChange={(excludedAllergens) => onChange({ excludedAllergens })}
    />
  );

  return (
    <ChipScroller>
      <Chip
        icon="leaf"
        label={t('common:dietTypes.vegan')}
        isSelected={filters.veganOnly}
        onPress={() => onChange({ veganOnly: !filters.veganOnly })}
      />
      {hasAllergens && allergenFilter}
      {selects.map(({ name, options }) => (
        <Select
          key={name}
          isFilter
          label={t(`filters.${name}`)}
          options={[{ value: null, label: t('filters.any') }, ...options]}
          value={filters[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      {!hasAllergens && allergenFilter}
    </ChipScroller>
  );
}
