import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlannedMealsCard } from '../../components/plans/PlannedMealsCard';
import { QueryState } from '../../components/shared/QueryState';
import { TabHeader } from '../../components/shared/TabHeader';
import { TabScrollView } from '../../components/shared/TabScrollView';
import { B12Card } from '../../components/supplements/B12Card';
import { DueDosesCard } from '../../components/supplements/DueDosesCard';
import { MealCard } from '../../components/today/MealCard';
import { SummaryCard } from '../../components/today/SummaryCard';
import { getMealEntries, MEALS } from '../../domain/logDays';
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
      <B12Card date={date} />
      <DueDosesCard date={date} />
      <PlannedMealsCard date={date} />
      {MEALS.map((meal) => (
        <MealCard key={meal} meal={meal} entries={getMealEntries(log.days[date], meal)} />
      ))}
    </TabScrollView>
  );
}
