import type { ReactNode } from 'react';

import { ActivePlanActions } from '../../components/plans/ActivePlanActions';
import { ActivePlanSummary } from '../../components/plans/ActivePlanSummary';
import { PlannerInvitationCard } from '../../components/plans/PlannerInvitationCard';
import { PlansHeader } from '../../components/plans/PlansHeader';
import { ReadyMadeSection } from '../../components/plans/ReadyMadeSection';
import { QueryState } from '../../components/shared/QueryState';
import { TabScrollView } from '../../components/shared/TabScrollView';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { useActiveEnrolment, useEnrolment } from '../../hooks/plans/useEnrolment';
import { usePlans } from '../../hooks/plans/usePlans';

export function PlansScreen(): ReactNode {
  const enrolmentQuery = useEnrolment();
  const plansQuery = usePlans();
  const activeEnrolment = useActiveEnrolment();

  // The key returns the tab to its top when a plan starts or ends.
  return (
    <TabScrollView
      key={activeEnrolment?.id}
      header={<PlansHeader />}
      onRefresh={() => Promise.all([enrolmentQuery.refetch(), plansQuery.refetch()])}
    >
      <QueryState query={enrolmentQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(enrolment) =>
          activeEnrolment ? (
            <ActivePlanSummary enrolment={activeEnrolment} />
          ) : (
            <PlannerInvitationCard
              completedPlan={enrolment?.state === 'completed' ? enrolment.plan : undefined}
            />
          )
        }
      </QueryState>
      <ReadyMadeSection isPreview={activeEnrolment !== null} />
      {activeEnrolment && <ActivePlanActions />}
    </TabScrollView>
  );
}
