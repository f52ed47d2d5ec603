import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoggedBadge } from './LoggedBadge';
import { MealListCard } from './MealListCard';
import { SwapSheet } from './SwapSheet';
import type { PlanMealRead, PlanRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { getDayMeals } from '../../domain/plans';
import type { PlanProgress } from '../../hooks/plans/usePlanProgress';
import { IconButton } from '../ui/IconButton';

type Props = PropsWithChildren<{ plan: PlanRead; day: number; title: string; progress?: PlanProgress }>;

/** One day of a plan. A subscriber can swap a personal plan's meals, unless they are past or logged. */
export function PlanDayCard({ plan, day, title, progress, children }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { isSubscriber } = useUser();
  const [swappedMeal, setSwappedMeal] = useState<PlanMealRead | null>(null);
  const canSwap = plan.isPersonal && isSubscriber && day >= (progress?.currentDay ?? 1);

  function renderAction(meal: PlanMealRead): ReactNode {
    if (progress?.isLogged(meal)) return <LoggedBadge />;
    return (
      canSwap && (
        <IconButton
          icon="swap-horizontal"
          variant="tinted"
          size={32}
          label={t('swap.open', { title: meal.title })}
          onPress={() => setSwappedMeal(meal)}
        />
      )
    );
  }

  return (
    <MealListCard title={title} meals={getDayMeals(plan.dayMeals, day)} renderAction={renderAction}>
      {children}
      {swappedMeal && <SwapSheet plan={plan} meal={swappedMeal} onClose={() => setSwappedMeal(null)} />}
    </MealListCard>
  );
}
