import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EnrolmentRead, PlanMealRead } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getPlanDayRef, getPlannedAmount } from '../../domain/plans';
import { useLogActions } from '../../hooks/log/useLogActions';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { useUndoToast } from '../../hooks/shared/useUndoToast';
import { Button } from '../ui/Button';

type Props = { enrolment: EnrolmentRead; meal: PlanMealRead; date: CalendarDate };

export function LogMealButton({ enrolment, meal, date }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { logFood, deleteEntry } = useLogActions();
  const runWrite = useSingleFlight();
  const showUndoToast = useUndoToast();

  async function logMeal(): Promise<void> {
    const recipe = enrolment.recipes[meal.recipeId];
    const entry = await logFood({
      date,
      meal: meal.meal,
      food: { ...recipe, id: meal.recipeId, name: meal.title, nameEs: null, thumbnail: meal.thumbnailUrl },
      ...getPlannedAmount(enrolment, meal),
      planDayRef: getPlanDayRef(enrolment, meal),
    });
    showUndoToast(t('log.added'), () => deleteEntry(entry));
  }

  return (
    <Button
      isCompact
      variant="tinted"
      label={t('log.action')}
      accessibilityLabel={`${t('log.action')}: ${meal.title}`}
      onPress={() => runWrite(logMeal)}
    />
  );
}
