import { useTranslation } from 'react-i18next';

import { useFormatter } from '../shared/useFormatter';
import { useLatestTargets } from '../targets/useTargets';

/** Returns "1,750 kcal a day", once the member's targets have loaded. */
export function useTargetKcalText(): string | undefined {
  const { t } = useTranslation('plans');
  const { formatNutrient } = useFormatter();
  const targets = useLatestTargets().data;
  return targets && t('dailyKcal', { kcal: formatNutrient('kcal', targets.kcal) });
}
