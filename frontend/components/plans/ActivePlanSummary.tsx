import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLink } from './CardLink';
import { CoverageCard } from './CoverageCard';
import { DietWarnings } from './DietWarnings';
import { PlanDayCard } from './PlanDayCard';
import type { EnrolmentRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { getPlanDate } from '../../domain/plans';
import { usePlanProgress } from '../../hooks/plans/usePlanProgress';
import { useShoppingList } from '../../hooks/plans/useShoppingList';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Notice } from '../ui/Notice';

type Props = { enrolment: EnrolmentRead };

export function ActivePlanSummary({ enrolment }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { formatDate } = useFormatter();
  const { isSubscriber } = useUser();
  const navigation = useNavigation();
  const { items, isChecked } = useShoppingList(enrolment);
  const progress = usePlanProgress(enrolment);
  const day = progress.currentDay;
  const { plan } = enrolment;

  return (
    <>
      {plan.coverage && (
        <CoverageCard coverage={plan.coverage}>
          <CardLink
            icon="basket-outline"
            label={t('shopping.title')}
            detail={t('shopping.itemCount', { count: items.filter((item) => !isChecked(item)).length })}
            onPress={() => navigation.navigate('ShoppingList')}
          />
        </CoverageCard>
      )}
      <DietWarnings plan={plan} />
      {!isSubscriber && (
        <Notice
          message={t('active.lapsed')}
          action={{ label: t('active.renew'), onPress: () => navigation.navigate('Paywall') }}
        />
      )}
      <PlanDayCard
        plan={plan}
        day={day}
        progress={progress}
        title={formatDate(getPlanDate(enrolment, day), 'weekday')}
      >
        <CardLink
          icon="calendar-outline"
          label={t('active.allDays')}
          detail={t('dayCount', { count: plan.days })}
          onPress={() => navigation.navigate('ActivePlan')}
        />
      </PlanDayCard>
    </>
  );
}
