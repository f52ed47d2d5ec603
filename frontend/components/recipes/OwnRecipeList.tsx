import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeRow } from './RecipeRow';
import { RecipeStatusNotice, statusAppearances } from './RecipeStatusNotice';
import { useOwnRecipes } from '../../hooks/recipes/useRecipes';
import { EmptyState } from '../shared/EmptyState';
import { PagedList } from '../shared/PagedList';
import { Badge } from '../ui/Badge';

export function NoOwnRecipes(): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="greenSalad"
      title={t('own.emptyTitle')}
      message={t('own.emptyMessage')}
      action={{ label: t('own.createFirst'), onPress: () => navigation.navigate('RecipeEditor', {}) }}
    />
  );
}

export function OwnRecipeList(): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const query = useOwnRecipes();
  return (
    <PagedList
      query={query}
      emptyState={<NoOwnRecipes />}
      renderItem={(recipe) => (
        <RecipeRow
          recipe={recipe}
          badge={
            <Badge isSmall label={t(`statuses.${recipe.status}`)} {...statusAppearances[recipe.status]} />
          }
          onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
        >
          {recipe.status === 'rejected' && <RecipeStatusNotice recipe={recipe} />}
        </RecipeRow>
      )}
    />
  );
}
