import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IndicatorBadge, IndicatorBar } from './IndicatorParts';
import type { CalendarDate } from '../../domain/dates';
import { calculateIndicator, listLoggedDays, type ReportDay } from '../../domain/indicators';
import { UPPER_LIMIT_SCOPES } from '../../domain/intake';
import type { NutrientCode } from '../../domain/nutrients';
import type { ReportPeriod } from '../../domain/reportPeriods';
import { usePeriodLabel } from '../../hooks/report/usePeriodLabel';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { code: NutrientCode; period: ReportPeriod; date: CalendarDate; days: ReportDay[] };

export function NutrientSummaryCard({ code, period, date, days }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { formatNutrient } = useFormatter();
  const periodLabel = usePeriodLabel(period, date);
  const indicator = calculateIndicator(days, code);
  const { amount, min, max, isIncomplete } = indicator;
  const limitScope = UPPER_LIMIT_SCOPES[code];

  const notes = [
    period === 'week' && `${t('averagedDays', { count: listLoggedDays(days).length })}.`,
    min === 0 && max === null && t('detail.noTarget'),
    limitScope && t(`detail.limitScopes.${limitScope}`),
    isIncomplete && t('incomplete'),
  ].filter(Boolean);

  return (
    <Card>
      <Row justify="space-between">
        <Column isFlexible>
          <Text variant="caption" color="secondaryText">
            {periodLabel}
          </Text>
          <Text variant="title">{`${formatNutrient(code, amount)}${isIncomplete ? '*' : ''}`}</Text>
        </Column>
        <IndicatorBadge indicator={indicator} />
      </Row>
      <IndicatorBar indicator={indicator} />
      <Row isWrapping gap="xs" justify="space-between">
        {min > 0 && <Text variant="label">{t('chart.target', { amount: formatNutrient(code, min) })}</Text>}
        {max !== null && (
          <Text variant="label">{t('chart.limit', { amount: formatNutrient(code, max) })}</Text>
        )}
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {notes.join('\n')}
        </Text>
      )}
    </Card>
  );
}
