import sumBy from 'lodash/sumBy';
import type { PropsWithChildren, ReactNode } from 'react';

import { PlanMealRow } from './PlanMealRow';
import type { PlanMealRead } from '../../api/generated';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = PropsWithChildren<{
  title: string;
  meals: PlanMealRead[];
  renderAction: (meal: PlanMealRead) => ReactNode;
}>;

export function MealListCard({ title, meals, renderAction, children }: Props): ReactNode {
  const { formatNutrient } = useFormatter();
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        <Text variant="caption" color="secondaryText">
          {formatNutrient('kcal', sumBy(meals, 'kcal'))}
        </Text>
      </Row>
      {meals.map((meal) => (
        <PlanMealRow key={meal.index} meal={meal} action={renderAction(meal)} />
      ))}
      {children}
    </Card>
  );
}
