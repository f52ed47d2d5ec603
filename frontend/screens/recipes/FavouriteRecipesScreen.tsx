import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeGridSkeleton } from '../../components/recipes/RecipeCard';
import { RecipeGrid } from '../../components/recipes/RecipeGrid';
import { EmptyState } from '../../components/shared/EmptyState';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { useFavouriteRecipes } from '../../hooks/recipes/useFavouriteRecipes';

export function FavouriteRecipesScreen(): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const { items, query } = useFavouriteRecipes();
  const emptyState = (
    <QueryState query={query} skeleton={<RecipeGridSkeleton />}>
      {() => (
        <EmptyState
          illustration="heart"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          action={{
            label: t('favourites.browse'),
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Recipes' })),
          }}
        />
      )}
    </QueryState>
  );
  return (
    <Screen isScrollable={false} title={t('favourites.title')}>
      <RecipeGrid recipes={[...items].reverse()} emptyState={emptyState} onRefresh={query.refetch} />
    </Screen>
  );
}
