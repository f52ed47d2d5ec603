import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend } from './ChartLegend';
import { ChartTargetLabel } from './ChartTargetLabel';
import { NutrientBarChart } from './NutrientBarChart';
import type { CalendarDate } from '../../domain/dates';
import { calculateIndicator, type ReportDay } from '../../domain/indicators';
import { buildNutrientChart } from '../../domain/nutrientChart';
import { getNutrient, type NutrientCode } from '../../domain/nutrients';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { code: NutrientCode; days: ReportDay[]; selector?: ReactNode };

/** The daily average above the chart. Touching a bar shows that day's figure instead. */
export function NutrientTrend({ code, days, selector }: Props): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { formatDate, formatNumber, formatNutrient, getName } = useFormatter();
  const today = useToday();
  const [touchedDate, setTouchedDate] = useState<CalendarDate | null>(null);

  const nutrient = getNutrient(code);
  const chart = buildNutrientChart(days, code);
  const average = calculateIndicator(days, code);
  const selectedBar = chart.bars.find((bar) => bar.date === touchedDate);
  const { amount } = selectedBar?.indicator ?? average;
  const isLogged = selectedBar?.isLogged ?? chart.bars.some((bar) => bar.isLogged);
  const unitText = selectedBar ? nutrient.unit : t('perDay', { unit: nutrient.unit });
  const endDate = days[days.length - 1].date;

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between">
        <Column>
          <Text variant="caption" color="secondaryText">
            {selectedBar ? formatDate(selectedBar.date, 'medium') : t('chart.average')}
          </Text>
          <Text variant="caption" color="secondaryText">
            <Text variant="title">
              {isLogged ? formatNumber(amount, code === 'kcal' ? 0 : undefined) : '–'}
            </Text>{' '}
            {isLogged ? unitText : t('chart.nothingLogged')}
          </Text>
        </Column>
        {selector}
      </Row>
      {chart.referenceAmount !== null && (
        <ChartTargetLabel code={code} amount={chart.referenceAmount} isMaximum={average.min === 0} />
      )}
      <NutrientBarChart
        chart={chart}
        label={t('chart.label', { name: getName(nutrient), amount: formatNutrient(code, average.amount) })}
        selectedDate={selectedBar?.date}
        onSelect={(date) => setTouchedDate(date === touchedDate ? null : date)}
      />
      <Row justify="space-between">
        <Text variant="small" color="secondaryText">
          {formatDate(days[0].date, 'short')}
        </Text>
        <Text variant="small" color="secondaryText">
          {endDate === today ? t('common:today') : formatDate(endDate, 'short')}
        </Text>
      </Row>
      {chart.referenceAmount !== null && <ChartLegend bars={chart.bars} />}
    </Column>
  );
}
