import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeRead } from '../../api/generated';
import { radii } from '../../constants/theme';
import { EmptyState } from '../shared/EmptyState';
import { QueryState } from '../shared/QueryState';
import { Screen } from '../shared/Screen';
import { ListSkeleton, Skeleton } from '../ui/Skeleton';

type Props = { query: UseQueryResult<RecipeRead | null>; children: (recipe: RecipeRead) => ReactNode };

/** Renders the screen of a recipe once it has loaded, and a screen with the query's state until then. */
export function RecipeQueryState({ query, children }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  if (query.data) return children(query.data);

  const skeleton = (
    <>
      <Skeleton height={220} radius={radii.card} />
      <Skeleton width="70%" height={26} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen title={t('detail.title')}>
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            illustration="wiltedFlower"
            title={t('detail.missingTitle')}
            message={t('detail.missingMessage')}
            action={{ label: t('detail.goBack'), onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
