import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanCatalogue } from '../../components/plans/PlanCatalogue';
import { Screen } from '../../components/shared/Screen';
import { usePlans } from '../../hooks/plans/usePlans';

export function ReadyMadePlansScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const { refetch } = usePlans();
  return (
    <Screen title={t('catalogue.title')} onRefresh={refetch}>
      <PlanCatalogue />
    </Screen>
  );
}
