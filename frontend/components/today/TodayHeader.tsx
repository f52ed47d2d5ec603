import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryDatePicker } from './EntryDatePicker';
import { WeekStrip } from './WeekStrip';
import { type CalendarDate, listWeekDates } from '../../domain/dates';
import type { LogDays } from '../../domain/logDays';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useRelativeDayName } from '../../hooks/shared/useRelativeDayName';
import { TabHeader } from '../shared/TabHeader';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type Props = { date: CalendarDate; days: LogDays; onSelectDate: (date: CalendarDate) => void };

export function TodayHeader({ date, days, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const { formatDate } = useFormatter();
  const today = useToday();
  const relativeDayName = useRelativeDayName(date);

  return (
    <TabHeader
      hasOverlap
      title={relativeDayName ?? formatDate(date, 'weekday')}
      subtitle={formatDate(date, relativeDayName ? 'long' : 'medium')}
      action={
        <>
          {!listWeekDates(date).includes(today) && (
            <Button
              isCompact
              variant="raised"
              label={t('common:today')}
              accessibilityLabel={t('backToToday')}
              onPress={() => onSelectDate(today)}
            />
          )}
          <EntryDatePicker
            date={date}
            onSelect={onSelectDate}
            renderButton={(openPicker) => (
              <IconButton
                icon="calendar-outline"
                color="onPrimary"
                size={38}
                label={t('chooseDate')}
                onPress={openPicker}
              />
            )}
          />
        </>
      }
    >
      <WeekStrip selectedDate={date} days={days} onSelect={onSelectDate} />
    </TabHeader>
  );
}
