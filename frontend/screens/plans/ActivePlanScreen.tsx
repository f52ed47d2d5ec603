import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivePlanDays } from '../../components/plans/ActivePlanDays';
import { ActivePlanState } from '../../components/plans/ActivePlanState';
import { Screen } from '../../components/shared/Screen';
import { useEnrolment } from '../../hooks/plans/useEnrolment';

export function ActivePlanScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const { refetch } = useEnrolment();
  return (
    <Screen title={t('active.allDays')} onRefresh={refetch}>
      <ActivePlanState>{(enrolment) => <ActivePlanDays enrolment={enrolment} />}</ActivePlanState>
    </Screen>
  );
}
