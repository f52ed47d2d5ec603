import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanGrid } from './PlanGrid';
import type { Goal } from '../../api/generated';
import { PLAN_GOALS } from '../../domain/plans';
import { Chip, ChipScroller } from '../ui/Chip';

/** Every ready-made plan, with a filter by goal. */
export function PlanCatalogue(): ReactNode {
  const { t } = useTranslation('plans');
  const [selectedGoal, setSelectedGoal] = useState<Goal>();
  return (
    <>
      <ChipScroller>
        {[undefined, ...PLAN_GOALS].map((goal) => (
          <Chip
            key={goal ?? 'all'}
            role="radio"
            label={t(`goals.${goal ?? 'all'}`)}
            isSelected={goal === selectedGoal}
            onPress={() => setSelectedGoal(goal)}
          />
        ))}
      </ChipScroller>
      <PlanGrid goal={selectedGoal} />
    </>
  );
}
