import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WeightChart } from './WeightChart';
import type { WeightEntryRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { WEIGHT_UNITS } from '../../domain/bodyMeasurements';
import { addCalendarDays, EARLIEST_DATE } from '../../domain/dates';
import { buildWeightChart } from '../../domain/weightChart';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
const PERIOD_DAY_COUNTS = { month: 30, quarter: 91, year: 365 };

/** `entries` is not empty, and is ordered oldest first. Each period ends at the latest entry. */
type Props = { entries: WeightEntryRead[] };

export function WeightTrendCard({ entries }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { unitSystem } = useUser();
  const { formatDate, formatNumber } = useFormatter();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('quarter');

  const endDate = entries[entries.length - 1].date;
  const startDate = period === 'all' ? EARLIEST_DATE : addCalendarDays(endDate, -PERIOD_DAY_COUNTS[period]);
  const data = buildWeightChart(
    entries.filter((entry) => entry.date >= startDate),
    unitSystem,
  );
  const firstPoint = data.points[0];
  const lastPoint = data.points[data.points.length - 1];
  const change = lastPoint.amount - firstPoint.amount;

  function formatAmount(amount: number): string {
    return `${formatNumber(Math.abs(amount), 1)} ${WEIGHT_UNITS[unitSystem].symbol}`;
  }

  const dateRange = `${formatDate(firstPoint.date, 'medium')} – ${formatDate(endDate, 'medium')}`;
  const amounts = { first: formatAmount(firstPoint.amount), last: formatAmount(lastPoint.amount) };
  return (
    <Card>
      <Row justify="space-between">
        <Column>
          <Text variant="caption" color="secondaryText">
            {t('weight.latest')}
          </Text>
          <Text variant="title">{amounts.last}</Text>
        </Column>
        {change !== 0 && (
          <Badge
            tone="neutral"
            icon={change < 0 ? 'trending-down' : 'trending-up'}
            label={`${change < 0 ? '−' : '+'}${formatAmount(change)}`}
          />
        )}
      </Row>
      <WeightChart data={data} description={t('weight.chart', { ...amounts, dateRange })} />
      <Text variant="caption" color="secondaryText" align="center">
        {data.points.length > 1 ? dateRange : t('weight.singleDay')}
      </Text>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`weight.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
