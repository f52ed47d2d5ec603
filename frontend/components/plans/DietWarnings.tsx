import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useAvoidedAllergenNames } from '../../hooks/foods/useAvoidedAllergenNames';
import { Notice } from '../ui/Notice';

type Props = { plan: PlanRead };

/** Says where a plan conflicts with the member's diet type or allergens. */
export function DietWarnings({ plan }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const user = useUser();
  const names = useAvoidedAllergenNames(plan);
  return (
    <>
      {names !== '' && (
        <Notice tone="danger" icon="warning-outline" message={t('detail.allergenWarning', { names })} />
      )}
      {user.dietType === 'vegan' && plan.dietType !== 'vegan' && (
        <Notice tone="warning" icon="egg-outline" message={t('detail.dietWarning')} />
      )}
    </>
  );
}
