import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivePlanState } from '../../components/plans/ActivePlanState';
import { ShoppingListSections } from '../../components/plans/ShoppingListSections';
import { Screen } from '../../components/shared/Screen';

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <Screen title={t('shopping.title')}>
      <ActivePlanState>{(enrolment) => <ShoppingListSections enrolment={enrolment} />}</ActivePlanState>
    </Screen>
  );
}
