import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Meal, RecipeSummary } from '../../api/generated';
import { getDefaultFilters } from '../../domain/recipeFilters';
import { useRecipeList } from '../../hooks/recipes/useRecipes';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { EmptyState } from '../shared/EmptyState';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { QueryState } from '../shared/QueryState';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

const EMPTY_FILTERS = getDefaultFilters({ dietType: null, allergens: [] });

type Props = { meal: Meal; onSelect: (recipe: RecipeSummary) => void };

/** Offers library recipes for `meal`. A search covers the whole library. */
export function RecipeSearch({ meal, onSelect }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { formatNutrient } = useFormatter();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useRecipeList('library', debouncedText, {
    ...EMPTY_FILTERS,
    mealType: debouncedText ? null : meal,
  });

  return (
    <Column gap="sm" style={{ minHeight: height }}>
      <SearchField placeholder={t('editor.searchRecipes')} value={searchText} onChangeText={setSearchText} />
      <QueryState query={query}>
        {(recipes) => (
          <Column>
            {recipes.length === 0 && (
              <EmptyState illustration="magnifyingGlass" title={t('editor.noRecipes')} />
            )}
            {recipes.map((recipe) => (
              <ListRow
                key={recipe.id}
                title={recipe.title}
                subtitle={`${formatNutrient('kcal', recipe.kcal)} · ${t(`common:dietTypes.${recipe.dietType}`)}`}
                leading={<FoodThumbnail thumbnail={recipe.thumbnailUrl} />}
                onPress={() => onSelect(recipe)}
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Column>
  );
}
