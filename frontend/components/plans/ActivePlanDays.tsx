import type { ReactNode } from 'react';

import { PlanDays } from './PlanDays';
import type { EnrolmentRead } from '../../api/generated';
import { getPlanDate } from '../../domain/plans';
import { usePlanProgress } from '../../hooks/plans/usePlanProgress';
import { useFormatter } from '../../hooks/shared/useFormatter';

export function ActivePlanDays({ enrolment }: { enrolment: EnrolmentRead }): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <PlanDays
      plan={enrolment.plan}
      progress={usePlanProgress(enrolment)}
      getDayTitle={(day) => formatDate(getPlanDate(enrolment, day), 'long')}
    />
  );
}
