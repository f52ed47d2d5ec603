import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanGrid } from './PlanGrid';
import type { Goal } from '../../api/generated';
import { PLAN_GOALS } from '../../domain/plans';
import { ChipScroller } from '../ui/Chip';
import { RadioChips } from '../ui/RadioChips';

/** Every ready-made plan, with a filter by goal. */
export function PlanCatalogue(): ReactNode {
  const { t } = useTranslation('plans');
  const [selectedGoal, setSelectedGoal] = useState<Goal>();
  return (
    <>
      <ChipScroller>
        <RadioChips
          values={[undefined, ...PLAN_GOALS]}
          selectedValue={selectedGoal}
          getLabel={(goal) => t(`goals.${goal ?? 'all'}`)}
          onSelect={setSelectedGoal}
        />
      </ChipScroller>
      <PlanGrid goal={selectedGoal} />
    </>
  );
}
