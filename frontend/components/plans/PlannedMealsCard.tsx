import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoggedBadge } from './LoggedBadge';
import { LogMealButton } from './LogMealButton';
import { MealListCard } from './MealListCard';
import type { CalendarDate } from '../../domain/dates';
import { getDayMeals, getPlanDay, isMealLogged } from '../../domain/plans';
import { useLogDays } from '../../hooks/log/useLogDays';
import { useEnrolment } from '../../hooks/plans/useEnrolment';

type Props = { date: CalendarDate };

/** A completed plan's meals stay on their dates, so that its last dinner can be logged the next morning. */
export function PlannedMealsCard({ date }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const enrolment = useEnrolment().data;
  const entries = useLogDays(date, date).days[date];
  if (!enrolment || enrolment.state === 'stopped') return null;
  const meals = getDayMeals(enrolment.plan.dayMeals, getPlanDay(enrolment, date));
  if (meals.length === 0) return null;

  return (
    <MealListCard
      title={t('log.title')}
      meals={meals}
      renderAction={(meal) =>
        isMealLogged(enrolment, meal, entries) ? (
          <LoggedBadge />
        ) : (
          <LogMealButton enrolment={enrolment} meal={meal} date={date} />
        )
      }
    />
  );
}
