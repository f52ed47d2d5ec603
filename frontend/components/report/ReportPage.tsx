import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { NutrientChartCard } from './NutrientChartCard';
import { PeriodNavigator } from './PeriodNavigator';
import { ReportDaysState } from './ReportDaysState';
import { ReportSections } from './ReportSections';
import { SuggestionCard } from './SuggestionCard';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { listLoggedDays } from '../../domain/indicators';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriods';
import type { ReportNutrientCode } from '../../domain/reportSections';
import { useReportDays } from '../../hooks/report/useReportDays';
import { useToday } from '../../hooks/shared/useClock';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';

type Props = {
  period: ReportPeriod;
  date: CalendarDate;
  chartCode: ReportNutrientCode;
  onDateChange: (date: CalendarDate) => void;
  onChartCodeChange: (code: ReportNutrientCode) => void;
};

/** The day view, which starts with its figures, or the week view, which starts with the chart. */
export function ReportPage({ period, date, chartCode, onDateChange, onChartCodeChange }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { isSubscriber } = useUser();
  const today = useToday();
  const query = useReportDays(getPeriodRange(period, date));
  const refreshControl = useRefreshControl(query.refetch);

  const loggedDayCount = listLoggedDays(query.data ?? []).length;
  const isAverage = period === 'week' && loggedDayCount > 0;
  const trendCards = (
    <>
      <NutrientChartCard code={chartCode} date={date} onCodeChange={onChartCodeChange} />
      {isSubscriber && date >= today && <SuggestionCard date={date} code={chartCode} />}
    </>
  );

  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <PeriodNavigator
        period={period}
        endDate={date}
        caption={isAverage ? t('averagedDays', { count: loggedDayCount }) : undefined}
        onChange={onDateChange}
      />
      <ReportDaysState query={query}>
        {(days) => (
          <>
            {period === 'week' && trendCards}
            <ReportSections period={period} date={date} days={days}>
              {period === 'day' && trendCards}
            </ReportSections>
          </>
        )}
      </ReportDaysState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
});
