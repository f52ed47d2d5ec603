import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanCard } from './PlanCard';
import type { Goal, PlanSummary } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { usePlans } from '../../hooks/plans/usePlans';
import { EmptyState } from '../shared/EmptyState';
import { QueryState } from '../shared/QueryState';
import { Column, Row } from '../ui/Layout';

type Props = { goal?: Goal; limit?: number };

/** The ready-made plans in two columns. Those that suit the member's diet and goal come first. */
export function PlanGrid({ goal, limit }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const user = useUser();

  function renderPlans(allPlans: PlanSummary[]): ReactNode {
    const plans = sortBy(
      allPlans.filter((plan) => !goal || plan.goal === goal),
      (plan) => user.dietType === 'vegan' && plan.dietType !== 'vegan',
      (plan) => plan.goal !== user.goal,
    );
    if (plans.length === 0) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('catalogue.emptyTitle')}
          message={t('catalogue.emptyMessage')}
        />
      );
    }
    return chunk(plans.slice(0, limit), 2).map(([first, second]) => (
      <Row key={first.id} style={styles.row}>
        <PlanCard plan={first} />
        {second ? <PlanCard plan={second} /> : <Column isFlexible />}
      </Row>
    ));
  }

  return <QueryState query={usePlans()}>{renderPlans}</QueryState>;
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
