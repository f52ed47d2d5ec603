import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveEnrolment, useEnrolmentMutation } from './useEnrolment';
import { usePlanTexts } from './usePlanTexts';
import { type EnrolmentCreate, startPlan } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { playSaveHaptic, showToast } from '../../services/feedback';

type PlanStart = { requestStart: () => Promise<void>; isPending: boolean; error: Error | null };

/** Starts a plan. A free member sees the Paywall first, and the plan starts if they return subscribed. */
export function useStartPlan(body: EnrolmentCreate): PlanStart {
  const { t } = useTranslation('plans');
  const { getTitle } = usePlanTexts();
  const { isSubscriber } = useUser();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const activeEnrolment = useActiveEnrolment();
  const isAwaitingPurchaseRef = useRef(false);
  const { mutate, isPending, error } = useEnrolmentMutation(async () => (await startPlan({ body })).data);

  async function confirmReplacement(): Promise<boolean> {
    if (!activeEnrolment) return true;
    return requestConfirmation({
      title: t('start.replaceTitle'),
      message: t('start.replaceMessage', { title: getTitle(activeEnrolment.plan) }),
      confirmLabel: t('start.replace'),
    });
  }

  function showStartedPlan(): void {
    playSaveHaptic();
    showToast(t('start.started'));
    navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true });
  }

  async function requestStart(): Promise<void> {
    if (!isSubscriber) {
      isAwaitingPurchaseRef.current = true;
      navigation.navigate('Paywall');
    } else if (await confirmReplacement()) {
      mutate(undefined, { onSuccess: showStartedPlan });
    }
  }

  const resumeAfterPaywall = useEffectEvent(() => {
    if (isAwaitingPurchaseRef.current && isSubscriber) void requestStart();
    isAwaitingPurchaseRef.current = false;
  });
  useEffect(() => {
    if (isFocused) resumeAfterPaywall();
  }, [isFocused]);

  return { requestStart, isPending, error };
}
