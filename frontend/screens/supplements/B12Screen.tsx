import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodNavigator } from '../../components/report/PeriodNavigator';
import { ReportDaysState } from '../../components/report/ReportDaysState';
import { Screen } from '../../components/shared/Screen';
import { B12RegimensCard } from '../../components/supplements/B12RegimensCard';
import { B12SupplementsCard } from '../../components/supplements/B12SupplementsCard';
import { B12WeekCard } from '../../components/supplements/B12WeekCard';
import { RemindersButton } from '../../components/supplements/RemindersButton';
import type { CalendarDate } from '../../domain/dates';
import { getPeriodRange } from '../../domain/reportPeriods';
import { useReportDays } from '../../hooks/report/useReportDays';

type Props = StaticScreenProps<{ date: CalendarDate }>;

export function B12Screen({ route }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const [endDate, setEndDate] = useState(route.params.date);
  const query = useReportDays(getPeriodRange('week', endDate));
  return (
    <Screen title={t('kinds.b12.name')} headerAction={<RemindersButton />} onRefresh={query.refetch}>
      <PeriodNavigator period="week" endDate={endDate} onChange={setEndDate} />
      <ReportDaysState query={query}>{(days) => <B12WeekCard days={days} />}</ReportDaysState>
      <B12SupplementsCard />
      <B12RegimensCard />
    </Screen>
  );
}
