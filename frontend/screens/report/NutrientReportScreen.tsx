import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReportPage } from '../../components/report/ReportPage';
import { Screen } from '../../components/shared/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import type { CalendarDate } from '../../domain/dates';
import { REPORT_PERIODS, type ReportPeriod } from '../../domain/reportPeriods';
import type { ReportNutrientCode } from '../../domain/reportSections';

type Props = StaticScreenProps<{ date: CalendarDate }>;

export function NutrientReportScreen({ route }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { Pager } = useServices();
  const [date, setDate] = useState(route.params.date);
  const [selectedPeriod, setSelectedPeriod] = useState<ReportPeriod>('day');
  const [chartCode, setChartCode] = useState<ReportNutrientCode>('kcal');

  return (
    <Screen title={t('title')} isScrollable={false}>
      <View style={styles.periodControl}>
        <SegmentedControl
          options={REPORT_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={selectedPeriod}
          onChange={setSelectedPeriod}
        />
      </View>
      <Pager
        pageIndex={REPORT_PERIODS.indexOf(selectedPeriod)}
        onPageChange={(pageIndex) => setSelectedPeriod(REPORT_PERIODS[pageIndex])}
      >
        {REPORT_PERIODS.map((period) => (
          <ReportPage
            key={period}
            period={period}
            date={date}
            chartCode={chartCode}
            onDateChange={setDate}
            onChartCodeChange={setChartCode}
          />
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periodControl: { paddingHorizontal: spacing.page, paddingTop: spacing.gap, paddingBottom: spacing.sm },
});
