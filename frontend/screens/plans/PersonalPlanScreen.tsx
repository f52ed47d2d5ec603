import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannerOptions } from '../../api/generated';
import { CoverageCard } from '../../components/plans/CoverageCard';
import { PlanDays } from '../../components/plans/PlanDays';
import { StartPlanButton } from '../../components/plans/StartPlanButton';
import { ErrorNotice } from '../../components/shared/ErrorNotice';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { useCreatePersonalPlan } from '../../hooks/plans/usePersonalPlan';
import { usePlan } from '../../hooks/plans/usePlans';

type Props = StaticScreenProps<{ planId: string; options: PlannerOptions }>;

export function PersonalPlanScreen({ route }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { planId, options } = route.params;
  const query = usePlan(planId);
  const { mutate, isPending, error } = useCreatePersonalPlan();

  function regeneratePlan(): void {
    mutate(options, {
      onSuccess: (plan) => navigation.navigate('PersonalPlan', { planId: plan.id, options }, { pop: true }),
    });
  }

  const footer = (
    <>
      <ErrorNotice error={error} onRetry={regeneratePlan} />
      <StartPlanButton planId={planId} isDisabled={isPending}>
        <Button
          variant="tinted"
          icon="shuffle"
          label={t('planner.regenerate')}
          isLoading={isPending}
          onPress={regeneratePlan}
        />
      </StartPlanButton>
    </>
  );

  return (
    <Screen title={t('planner.preview')} footer={footer}>
      <QueryState query={query}>
        {(plan) => (
          <>
            {plan.coverage && <CoverageCard coverage={plan.coverage} />}
            <PlanDays plan={plan} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
