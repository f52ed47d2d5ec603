import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/dates';
import { getNextEndDate, getPreviousEndDate, type ReportPeriod } from '../../domain/reportPeriods';
import { usePeriodLabel } from '../../hooks/report/usePeriodLabel';
import { useToday } from '../../hooks/shared/useClock';
import { playSelectionHaptic } from '../../services/feedback';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = {
  period: ReportPeriod;
  endDate: CalendarDate;
  caption?: string;
  onChange: (endDate: CalendarDate) => void;
};

export function PeriodNavigator({ period, endDate, caption, onChange }: Props): ReactNode {
  const { t } = useTranslation('report');
  const label = usePeriodLabel(period, endDate);
  const previousDate = getPreviousEndDate(period, endDate);
  const nextDate = getNextEndDate(period, endDate, useToday());

  function selectDate(date: CalendarDate | null): void {
    playSelectionHaptic();
    if (date) onChange(date);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        variant="neutral"
        size={32}
        label={t(`previous.${period}`)}
        isDisabled={previousDate === null}
        onPress={() => selectDate(previousDate)}
      />
      <Column isFlexible>
        <Text variant="strong" align="center" aria-live="polite">
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="secondaryText" align="center">
            {caption}
          </Text>
        )}
      </Column>
      <IconButton
        icon="chevron-forward"
        variant="neutral"
        size={32}
        label={t(`next.${period}`)}
        isDisabled={nextDate === null}
        onPress={() => selectDate(nextDate)}
      />
    </Row>
  );
}
