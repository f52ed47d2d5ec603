import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDayCard } from './PlanDayCard';
import type { PlanRead } from '../../api/generated';
import { DAYS_PER_WEEK } from '../../domain/plans';
import type { PlanProgress } from '../../hooks/plans/usePlanProgress';
import { UpgradePanel } from '../shared/UpgradePanel';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = {
  plan: PlanRead;
  /** Set while the member follows the plan. The list then starts at the current day. */
  progress?: PlanProgress;
  getDayTitle?: (day: number) => string;
};

/** The days of a plan, one week at a time. */
export function PlanDays({ plan, progress, getDayTitle }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const currentDay = progress?.currentDay ?? 1;
  const [showsPastDays, setShowsPastDays] = useState(false);
  const [weekIndex, setWeekIndex] = useState(Math.floor((currentDay - 1) / DAYS_PER_WEEK));
  const weeks = chunk(uniq(plan.dayMeals.map((meal) => meal.day)), DAYS_PER_WEEK);
  const weekDays = weeks[weekIndex] ?? [];
  const shownDays =
    showsPastDays || !weekDays.includes(currentDay) ? weekDays : weekDays.filter((day) => day >= currentDay);
  return (
    <>
      {weeks.length > 1 && (
        <SegmentedControl
          options={weeks.map((_, index) => ({ value: String(index), label: t('week', { week: index + 1 }) }))}
          value={String(weekIndex)}
          onChange={(value) => setWeekIndex(Number(value))}
        />
      )}
      {shownDays.length < weekDays.length && (
        <Button
          isCompact
          variant="plain"
          icon="chevron-up"
          label={t('active.showPastDays')}
          onPress={() => setShowsPastDays(true)}
        />
      )}
      {shownDays.map((day) => (
        <PlanDayCard
          key={day}
          plan={plan}
          day={day}
          progress={progress}
          title={getDayTitle?.(day) ?? t('day', { day })}
        />
      ))}
      {plan.isLocked && <UpgradePanel title={t('detail.lockedTitle')} message={t('detail.lockedMessage')} />}
    </>
  );
}
