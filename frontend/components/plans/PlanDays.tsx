import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDayCard } from './PlanDayCard';
import type { PlanRead } from '../../api/generated';
import { DAYS_PER_WEEK } from '../../domain/plans';
import { UpgradePanel } from '../shared/UpgradePanel';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = {
  plan: PlanRead;
  /** A day of the week that shows first. */
  initialDay?: number;
  getDayTitle?: (day: number) => string;
};

/** The days of a plan, one week at a time. */
export function PlanDays({ plan, initialDay = 1, getDayTitle }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const [weekIndex, setWeekIndex] = useState(Math.floor((initialDay - 1) / DAYS_PER_WEEK));
  const weeks = chunk(uniq(plan.dayMeals.map((meal) => meal.day)), DAYS_PER_WEEK);
  return (
    <>
      {weeks.length > 1 && (
        <SegmentedControl
          options={weeks.map((_, index) => ({ value: String(index), label: t('week', { week: index + 1 }) }))}
          value={String(weekIndex)}
          onChange={(value) => setWeekIndex(Number(value))}
        />
      )}
      {weeks[weekIndex]?.map((day) => (
        <PlanDayCard key={day} plan={plan} day={day} title={getDayTitle?.(day) ?? t('day', { day })} />
      ))}
      {plan.isLocked && <UpgradePanel title={t('detail.lockedTitle')} message={t('detail.lockedMessage')} />}
    </>
  );
}
