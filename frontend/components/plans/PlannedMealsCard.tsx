import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LogMealButton } from './LogMealButton';
import { MealListCard } from './MealListCard';
import type { CalendarDate } from '../../domain/dates';
import { getDayMeals, getPlanDay, isMealLogged } from '../../domain/plans';
import { useLogDays } from '../../hooks/log/useLogDays';
import { useActiveEnrolment } from '../../hooks/plans/useEnrolment';
import { Badge } from '../ui/Badge';

type Props = { date: CalendarDate };

export function PlannedMealsCard({ date }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const enrolment = useActiveEnrolment();
  const entries = useLogDays(date, date).days[date];
  if (!enrolment) return null;
  const meals = getDayMeals(enrolment.plan.dayMeals, getPlanDay(enrolment, date));
  if (meals.length === 0) return null;

  return (
    <MealListCard
      title={t('log.title')}
      meals={meals}
      renderAction={(meal) =>
        isMealLogged(enrolment, meal, entries) ? (
          <Badge isSmall tone="neutral" icon="checkmark" label={t('log.logged')} />
        ) : (
          <LogMealButton enrolment={enrolment} meal={meal} date={date} />
        )
      }
    />
  );
}
