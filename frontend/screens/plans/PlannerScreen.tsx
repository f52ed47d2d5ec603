import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DislikesCard } from '../../components/plans/DislikesCard';
import { PlannerProfileCard } from '../../components/plans/PlannerProfileCard';
import { PlannerSettingsCard } from '../../components/plans/PlannerSettingsCard';
import { ErrorNotice } from '../../components/shared/ErrorNotice';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { UpgradePanel } from '../../components/shared/UpgradePanel';
import { Button } from '../../components/ui/Button';
import { useUser } from '../../context/AccountContext';
import { useCreatePersonalPlan, usePlannerSettings } from '../../hooks/plans/usePersonalPlan';

export function PlannerScreen(): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'planner' });
  const { isSubscriber } = useUser();
  const navigation = useNavigation();
  const [{ dislikedFoods, ...settings }] = usePlannerSettings();
  const { mutate, isPending, error } = useCreatePersonalPlan();

  function createPlan(): void {
    const options = { ...settings, dislikedFoodIds: dislikedFoods.map((food) => food.id) };
    mutate(options, {
      onSuccess: (plan) => navigation.navigate('PersonalPlan', { planId: plan.id, options }),
    });
  }

  const footer = isSubscriber && (
    <>
      <ErrorNotice error={error} onRetry={createPlan} />
      <Button icon="sparkles" label={t('create')} isLoading={isPending} onPress={createPlan} />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <OfflineBanner message={t('offline')} />
      {!isSubscriber && <UpgradePanel title={t('lockedTitle')} message={t('lockedMessage')} />}
      <PlannerProfileCard />
      <PlannerSettingsCard />
      <DislikesCard />
    </Screen>
  );
}
