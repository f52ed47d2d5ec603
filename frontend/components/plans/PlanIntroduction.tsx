import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanRead } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { ServerImage } from '../shared/ServerImage';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { plan: PlanRead };

export function PlanIntroduction({ plan }: Props): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const { getTitle, getDescription, formatPlanSize } = usePlanTexts();
  return (
    <Card>
      {plan.photoUrl && <ServerImage path={plan.photoUrl} style={styles.cover} />}
      <Text variant="title" role="heading">
        {getTitle(plan)}
      </Text>
      <Row isWrapping gap="sm">
        <Badge label={t(`common:dietTypes.${plan.dietType}`)} />
        <Badge tone="neutral" icon="calendar-outline" label={formatPlanSize(plan)} />
      </Row>
      <Text color="secondaryText">{getDescription(plan)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 1.4,
    margin: -spacing.page,
    marginBottom: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
