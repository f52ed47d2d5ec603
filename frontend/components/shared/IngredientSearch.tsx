import { type ReactNode, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from './EmptyState';
import { FoodThumbnail } from './FoodThumbnail';
import type { FoodRead } from '../../api/generated';
import { useDeferredRows } from '../../hooks/foods/useDeferredRows';
import { useFoodSearch } from '../../hooks/foods/useFoodSearch';
import { useSearchIndexes } from '../../hooks/foods/useSearchIndexes';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { SheetStateContext } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';

export function IngredientSearch({ onSelect }: { onSelect: (food: FoodRead) => void }): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { getName, formatNutrient } = useFormatter();
  const { height } = useWindowDimensions();
  const isInSheet = useContext(SheetStateContext) !== null;
  const [searchText, setSearchText] = useState('');
  const { foods, isSearching, isOffline } = useFoodSearch(searchText, useSearchIndexes());
  const emptyState = searchText.trim() === '' ? 'start' : 'noMatch';
  const rows = useDeferredRows(
    foods.map((food, index) => (
      <ListRow
        key={index}
        title={getName(food)}
        subtitle={
          'kcal' in food.per100g
            ? t('ingredientSearch.energy', { kcal: formatNutrient('kcal', food.per100g.kcal) })
            : undefined
        }
        leading={<FoodThumbnail thumbnail={food.thumbnail} />}
        trailing={
          food.dietType !== 'vegan' && (
            <Badge
              isSmall
              tone={food.dietType === 'unknown' ? 'warning' : 'neutral'}
              label={t(`common:dietTypes.${food.dietType}`)}
            />
          )
        }
        onPress={() => onSelect(food)}
      />
    )),
  );

  return (
    // A sheet keeps its full height while the results change.
    <Column gap="sm" style={isInSheet && { minHeight: height }}>
      <SearchField
        autoFocus
        placeholder={t('ingredientSearch.placeholder')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('ingredientSearch.offline')} />
      )}
      <Column>{rows}</Column>
      {foods.length === 0 && isSearching && <ListSkeleton />}
      {foods.length === 0 && !isSearching && (
        <EmptyState
          illustration={emptyState === 'start' ? 'basket' : 'magnifyingGlass'}
          title={t(`ingredientSearch.${emptyState}Title`)}
          message={t(`ingredientSearch.${emptyState}Message`)}
        />
      )}
    </Column>
  );
}
