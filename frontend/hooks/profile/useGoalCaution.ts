import { useTranslation } from 'react-i18next';

import type { Goal } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { isUnderweight, type Measurements } from '../../domain/bodyMeasurements';

/** Returns a function that resolves to true, after asking if an underweight member wants to lose weight. */
export function useGoalCaution(): (profile: Measurements & { goal: Goal }) => Promise<boolean> {
  const { t } = useTranslation('profile');
  const requestConfirmation = useConfirmation();
  return async (profile) => {
    if (profile.goal !== 'lose' || !isUnderweight(profile)) return true;
    return requestConfirmation({
      title: t('lowBmi.title'),
      message: t('lowBmi.message'),
      confirmLabel: t('lowBmi.confirm'),
      cancelLabel: t('lowBmi.cancel'),
      isDestructive: true,
    });
  };
}
