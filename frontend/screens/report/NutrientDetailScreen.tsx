import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientChartCard } from '../../components/report/NutrientChartCard';
import { NutrientFactsCard } from '../../components/report/NutrientFactsCard';
import { NutrientSourceCards } from '../../components/report/NutrientSourceCards';
import { NutrientSummaryCard } from '../../components/report/NutrientSummaryCard';
import { ReportDaysState } from '../../components/report/ReportDaysState';
import { SuggestionCard } from '../../components/report/SuggestionCard';
import { Screen } from '../../components/shared/Screen';
import { UpgradePanel } from '../../components/shared/UpgradePanel';
import { useUser } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { listSuggestableCodes } from '../../domain/deficits';
import { getNutrient } from '../../domain/nutrients';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriods';
import { isNutrientLocked, type ReportNutrientCode } from '../../domain/reportSections';
import { useReportDays } from '../../hooks/report/useReportDays';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';

type Props = StaticScreenProps<{ code: ReportNutrientCode; period: ReportPeriod; date: CalendarDate }>;

export function NutrientDetailScreen({ route }: Props): ReactNode {
  const { code, period, date } = route.params;
  const { t } = useTranslation('report');
  const { getName } = useFormatter();
  const user = useUser();
  const today = useToday();
  const query = useReportDays(getPeriodRange(period, date));
  const suggestionDate = date < today ? today : date;

  return (
    <Screen title={getName(getNutrient(code))} onRefresh={query.refetch}>
      {isNutrientLocked(code, user) ? (
        <UpgradePanel title={t('locked.title')} message={t('locked.message')} />
      ) : (
        <ReportDaysState query={query}>
          {(days) => (
            <>
              <NutrientSummaryCard code={code} period={period} date={date} days={days} />
              {user.isSubscriber && listSuggestableCodes(days[0].targets).includes(code) && (
                <SuggestionCard date={suggestionDate} code={code} />
              )}
              <NutrientChartCard code={code} date={date} />
              <NutrientSourceCards code={code} days={days} />
              <NutrientFactsCard code={code} />
            </>
          )}
        </ReportDaysState>
      )}
    </Screen>
  );
}
