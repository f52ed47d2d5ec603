import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/shared/QueryState';
import { TabHeader } from '../../components/shared/TabHeader';
import { TabScrollView } from '../../components/shared/TabScrollView';
import { SummaryCard } from '../../components/today/SummaryCard';
import { getTargetsForDate } from '../../domain/targets';
import { useLogDays } from '../../hooks/log/useLogDays';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useTargetHistory } from '../../hooks/targets/useTargets';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = useToday();
  const log = useLogDays(date, date);
  const targetHistory = useTargetHistory();

  return (
    <TabScrollView
      header={<TabHeader hasOverlap title={t('today')} subtitle={formatDate(date, 'long')} />}
      onRefresh={log.refetch}
    >
      <QueryState query={targetHistory}>
        {(history) => <SummaryCard entries={log.days[date]} targets={getTargetsForDate(history, date)} />}
      </QueryState>
    </TabScrollView>
  );
}
