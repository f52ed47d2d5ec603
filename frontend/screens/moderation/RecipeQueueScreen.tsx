import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeRow } from '../../components/recipes/RecipeRow';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { usePendingRecipes } from '../../hooks/moderation/useRecipeModeration';
import { useFormatter } from '../../hooks/shared/useFormatter';

export function RecipeQueueScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const { formatTimeAgo } = useFormatter();
  const navigation = useNavigation();
  const query = usePendingRecipes();
  return (
    <Screen isScrollable={false} title={t('queue.title')}>
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            illustration="checkMark"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
        renderItem={(recipe) => (
          <RecipeRow
            recipe={recipe}
            subtitle={`${recipe.authorName} · ${formatTimeAgo(recipe.updatedAt)}`}
            onPress={() => navigation.navigate('RecipeReview', { recipeId: recipe.id })}
          />
        )}
      />
    </Screen>
  );
}
