import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientTrend } from './NutrientTrend';
import { ReportDaysState } from './ReportDaysState';
import { radii } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { getNutrient } from '../../domain/nutrients';
import { getChartRange } from '../../domain/reportPeriods';
import { isNutrientLocked, REPORT_CODES, type ReportNutrientCode } from '../../domain/reportSections';
import { useReportDays } from '../../hooks/report/useReportDays';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { Select } from '../ui/Select';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type Props = {
  code: ReportNutrientCode;
  date: CalendarDate;
  /** Adds a selector for the nutrient. */
  onCodeChange?: (code: ReportNutrientCode) => void;
};

export function NutrientChartCard({ code, date, onCodeChange }: Props): ReactNode {
  const { t } = useTranslation(['report', 'common']);
  const { getName } = useFormatter();
  const navigation = useNavigation();
  const user = useUser();
  const query = useReportDays(getChartRange(date, useToday()));

  const selector = onCodeChange && (
    <Select
      label={t('chart.selector')}
      options={REPORT_CODES.map((value) => ({ value, label: getName(getNutrient(value)) }))}
      value={code}
      onChange={onCodeChange}
    />
  );

  if (isNutrientLocked(code, user)) {
    return (
      <Card>
        <Row justify="space-between">
          <IconTile icon="lock-closed" tone="neutral" />
          {selector}
        </Row>
        <Text color="secondaryText">{t('locked.chart')}</Text>
        <Button variant="tinted" label={t('common:unlock')} onPress={() => navigation.navigate('Paywall')} />
      </Card>
    );
  }
  return (
    <ReportDaysState query={query} skeleton={<Skeleton height={236} radius={radii.card} />}>
      {(days) => (
        <Card>
          <NutrientTrend code={code} days={days} selector={selector} />
        </Card>
      )}
    </ReportDaysState>
  );
}
