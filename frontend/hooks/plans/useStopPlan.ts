import { useTranslation } from 'react-i18next';

import { useEnrolmentMutation } from './useEnrolment';
import { stopPlan } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { showToast } from '../../services/feedback';

type PlanStop = { requestStop: () => Promise<void>; error: Error | null };

export function useStopPlan(): PlanStop {
  const { t } = useTranslation('plans');
  const requestConfirmation = useConfirmation();
  const { mutate, error } = useEnrolmentMutation(async () => {
    await stopPlan();
    showToast(t('stop.stopped'));
    return null;
  });

  async function requestStop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('stop.title'),
      message: t('stop.message'),
      confirmLabel: t('stop.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { requestStop, error };
}
