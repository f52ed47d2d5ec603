import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MealListCard } from './MealListCard';
import { SwapSheet } from './SwapSheet';
import type { PlanMealRead, PlanRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { getDayMeals } from '../../domain/plans';
import { IconButton } from '../ui/IconButton';

type Props = PropsWithChildren<{ plan: PlanRead; day: number; title: string }>;

/** One day of a plan. A subscriber can swap the meals of a personal plan. */
export function PlanDayCard({ plan, day, title, children }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { isSubscriber } = useUser();
  const [swappedMeal, setSwappedMeal] = useState<PlanMealRead | null>(null);
  return (
    <MealListCard
      title={title}
      meals={getDayMeals(plan.dayMeals, day)}
      renderAction={(meal) =>
        plan.isPersonal &&
        isSubscriber && (
          <IconButton
            icon="swap-horizontal"
            variant="tinted"
            size={32}
            label={t('swap.open', { title: meal.title })}
            onPress={() => setSwappedMeal(meal)}
          />
        )
      }
    >
      {children}
      {swappedMeal && <SwapSheet plan={plan} meal={swappedMeal} onClose={() => setSwappedMeal(null)} />}
    </MealListCard>
  );
}
