import { useQueryClient } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';

import { PlannedMealsCard } from '../../components/plans/PlannedMealsCard';
import { QueryState } from '../../components/shared/QueryState';
import { TabScrollView } from '../../components/shared/TabScrollView';
import { B12Card } from '../../components/supplements/B12Card';
import { DueDosesCard } from '../../components/supplements/DueDosesCard';
import { EmptyDayCard } from '../../components/today/EmptyDayCard';
import { MealCards } from '../../components/today/MealCards';
import { PartialDayNotice } from '../../components/today/PartialDayNotice';
import { RejectedWritesCard } from '../../components/today/RejectedWritesCard';
import { SummaryCard } from '../../components/today/SummaryCard';
import { SyncNotice } from '../../components/today/SyncNotice';
import { TodayHeader } from '../../components/today/TodayHeader';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { getTargetsForDate } from '../../domain/targets';
import { useLogWeek } from '../../hooks/log/useLogWeek';
import { useSelectedDate } from '../../hooks/log/useSelectedDate';
import { useTargetHistory } from '../../hooks/targets/useTargets';

export function TodayScreen(): ReactNode {
  const queryClient = useQueryClient();
  const { date, selectDate } = useSelectedDate();
  const week = useLogWeek(date);
  const targetHistory = useTargetHistory();
  const entries = week.days[date];
  const hasEntriesByDate = mapValues(week.days, (dayEntries) => dayEntries.length > 0);
  // A day that cannot be fetched still shows its queued entries, and accepts more.
  const isPartial = week.missingDates.includes(date);
  const isLoading = isPartial && entries.length === 0 && !week.isPaused && !week.error;

  return (
    <TabScrollView
      header={<TodayHeader date={date} hasEntriesByDate={hasEntriesByDate} onSelectDate={selectDate} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <>
          <QueryState query={targetHistory} skeleton={<ListSkeleton rowCount={3} />}>
            {(history) => (
              <SummaryCard date={date} entries={entries} targets={getTargetsForDate(history, date)} />
            )}
          </QueryState>
          {isPartial && <PartialDayNotice onRetry={week.refetch} />}
          <RejectedWritesCard />
          <SyncNotice />
          <B12Card date={date} />
          <DueDosesCard date={date} />
          <PlannedMealsCard date={date} />
          {!isPartial && entries.every((entry) => entry.isSupplement) && <EmptyDayCard date={date} />}
          <MealCards date={date} entries={entries} />
        </>
      )}
    </TabScrollView>
  );
}
