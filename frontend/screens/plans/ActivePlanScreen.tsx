import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivePlanState } from '../../components/plans/ActivePlanState';
import { PlanDays } from '../../components/plans/PlanDays';
import { Screen } from '../../components/shared/Screen';
import { getCurrentDay, getPlanDate } from '../../domain/plans';
import { useEnrolment } from '../../hooks/plans/useEnrolment';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';

export function ActivePlanScreen(): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatter();
  const { refetch } = useEnrolment();
  const today = useToday();
  return (
    <Screen title={t('active.allDays')} onRefresh={refetch}>
      <ActivePlanState>
        {(enrolment) => (
          <PlanDays
            plan={enrolment.plan}
            initialDay={getCurrentDay(enrolment, today)}
            getDayTitle={(day) => formatDate(getPlanDate(enrolment, day), 'long')}
          />
        )}
      </ActivePlanState>
    </Screen>
  );
}
