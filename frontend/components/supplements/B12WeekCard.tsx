import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { B12DayColumn } from './B12DayColumn';
import { summarizeB12Week } from '../../domain/b12Week';
import { calculateIndicator, listLoggedDays, type ReportDay } from '../../domain/indicators';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { B12WeekNotice } from '../shared/B12WeekNotice';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { LegendItem } from '../ui/LegendItem';
import { Text } from '../ui/Text';

type Props = { days: ReportDay[] };

export function B12WeekCard({ days }: Props): ReactNode {
  const { t } = useTranslation(['supplements', 'report']);
  const { formatNutrient } = useFormatter();
  const week = summarizeB12Week(days);
  const { amount, min } = calculateIndicator(days, 'b12');
  const loggedDayCount = listLoggedDays(days).length;

  return (
    <Card>
      <Column>
        <Row justify="space-between">
          <Text variant="title">{formatNutrient('b12', amount)}</Text>
          <Badge tone="b12" label={t('report:chart.target', { amount: formatNutrient('b12', min) })} />
        </Row>
        <Text variant="caption" color="secondaryText">
          {loggedDayCount > 0 ? t('report:averagedDays', { count: loggedDayCount }) : t('report:empty.week')}
        </Text>
      </Column>
      <Row gap="xs">
        {week.days.map((day) => (
          <B12DayColumn key={day.date} day={day} />
        ))}
      </Row>
      <Row isWrapping justify="center">
        <LegendItem color="accent" label={t('b12.food', { amount: formatNutrient('b12', week.foodUg) })} />
        <LegendItem
          color="b12"
          label={t('b12.supplements', { amount: formatNutrient('b12', week.supplementUg) })}
        />
      </Row>
      <B12WeekNotice week={week} />
    </Card>
  );
}
