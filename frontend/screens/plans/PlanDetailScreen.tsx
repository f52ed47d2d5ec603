import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageCard } from '../../components/plans/CoverageCard';
import { DietWarnings } from '../../components/plans/DietWarnings';
import { PlanDays } from '../../components/plans/PlanDays';
import { PlanIntroduction } from '../../components/plans/PlanIntroduction';
import { ScalingSwitch } from '../../components/plans/ScalingSwitch';
import { StartPlanButton } from '../../components/plans/StartPlanButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { usePlan } from '../../hooks/plans/usePlans';

export function PlanDetailScreen({ route }: StaticScreenProps<{ planId: string }>): ReactNode {
  const { t } = useTranslation('plans');
  const { planId } = route.params;
  const [isScaled, setIsScaled] = useState(false);
  const query = usePlan(planId, isScaled);

  const footer = query.data && (
    <>
      <ScalingSwitch value={isScaled} onChange={setIsScaled} />
      <StartPlanButton planId={planId} isScaled={isScaled} />
    </>
  );

  return (
    <Screen
      title={query.data ? t(`goals.${query.data.goal}`) : t('title')}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(plan) => (
          <>
            <OfflineBanner />
            <DietWarnings plan={plan} />
            <PlanIntroduction plan={plan} />
            {plan.coverage && <CoverageCard coverage={plan.coverage} />}
            <PlanDays plan={plan} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
