import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStopPlan } from '../../hooks/plans/useStopPlan';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ActivePlanActions(): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { requestStop, error } = useStopPlan();
  return (
    <>
      <ErrorNotice error={error} onRetry={requestStop} />
      <Card isList>
        <ListRow
          title={t('active.makeAnother')}
          leading={<IconTile icon="sparkles-outline" />}
          onPress={() => navigation.navigate('Planner')}
        />
        <ListRow
          isDestructive
          title={t('stop.action')}
          leading={<IconTile icon="stop-circle-outline" tone="danger" />}
          onPress={requestStop}
        />
      </Card>
    </>
  );
}
