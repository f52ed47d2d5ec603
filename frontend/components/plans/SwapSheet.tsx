import noop from 'lodash/noop';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import type { PlanMealRead, PlanRead } from '../../api/generated';
import { useSession } from '../../context/SessionContext';
import { useMealAlternatives, useSwapMeal } from '../../hooks/plans/usePersonalPlan';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { EmptyState } from '../shared/EmptyState';
import { ErrorNotice } from '../shared/ErrorNotice';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { QueryState } from '../shared/QueryState';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type Props = { plan: PlanRead; meal: PlanMealRead; onClose: () => void };

export function SwapSheet({ plan, meal, onClose }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { formatPortion } = usePlanTexts();
  const query = useMealAlternatives(plan.id, meal.index);
  const swap = useSwapMeal(plan.id, meal.index);
  const hasLeftovers = plan.dayMeals.some(
    (other) => other.isLeftover && other.day === meal.day + 1 && other.recipeId === meal.recipeId,
  );

  // A subscription can end while the app is open. Reloading the user replaces the swaps with "Renew".
  const session = useSession();
  const hasLapsed = getErrorCode(query.error) === 'subscription_required';
  useEffect(() => {
    if (hasLapsed) session.renewSession().then(onClose, noop);
  }, [hasLapsed, session, onClose]);

  function chooseRecipe(recipeId: string): void {
    if (!swap.isPending) swap.mutate(recipeId, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('swap.title')} onClose={onClose}>
      <Text variant="caption" color="secondaryText">
        {t('swap.message', { title: meal.title })}
        {hasLeftovers && ` ${t('swap.leftovers')}`}
        {meal.isLeftover && ` ${t('swap.freshLunch')}`}
      </Text>
      {swap.isError && <ErrorNotice error={swap.error} onRetry={() => chooseRecipe(swap.variables)} />}
      <QueryState query={query} skeleton={<ListSkeleton rowCount={6} />}>
        {(alternatives) => (
          <Column>
            {alternatives.length === 0 && (
              <EmptyState
                illustration="magnifyingGlass"
                title={t('swap.emptyTitle')}
                message={t('swap.emptyMessage')}
              />
            )}
            {alternatives.map(({ meal: alternative, coveredCount }) => (
              <ListRow
                key={alternative.recipeId}
                title={alternative.title}
                subtitle={
                  swap.isPending && swap.variables === alternative.recipeId
                    ? t('swap.pending')
                    : formatPortion(alternative)
                }
                leading={<FoodThumbnail thumbnail={alternative.thumbnailUrl} size={52} />}
                trailing={<Badge label={`${coveredCount}/${plan.coverage?.foodNutrients.length}`} />}
                onPress={() => chooseRecipe(alternative.recipeId)}
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Sheet>
  );
}
