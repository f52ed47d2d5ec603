import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanSummary } from '../../api/generated';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

type Props = { plans: PlanSummary[] };

export function EditablePlanList({ plans }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { getTitle, formatPlanSize } = usePlanTexts();
  const navigation = useNavigation();
  return (
    <Card isList>
      {plans.map((plan) => (
        <ListRow
          key={plan.id}
          title={getTitle(plan)}
          subtitle={formatPlanSize(plan)}
          leading={<FoodThumbnail thumbnail={plan.thumbnailUrl} size={52} />}
          trailing={plan.isPublished ? undefined : <Badge tone="warning" label={t('editor.draft')} />}
          onPress={() => navigation.navigate('EditPlan', { planId: plan.id })}
        />
      ))}
    </Card>
  );
}
