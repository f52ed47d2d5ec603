import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryDatePicker } from './EntryDatePicker';
import { WeekStrip } from './WeekStrip';
import { type CalendarDate, listWeekDates } from '../../domain/dates';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useRelativeDayName } from '../../hooks/shared/useRelativeDayName';
import { TabHeader } from '../shared/TabHeader';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type Props = {
  date: CalendarDate;
  hasEntriesByDate: Record<CalendarDate, boolean>;
  onSelectDate: (date: CalendarDate) => void;
};

/** Few saves change `hasEntriesByDate`, so the props are compared by value. */
export const TodayHeader = memo(function TodayHeader({
  date,
  hasEntriesByDate,
  onSelectDate,
}: Props): ReactNode {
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
      <WeekStrip selectedDate={date} hasEntriesByDate={hasEntriesByDate} onSelect={onSelectDate} />
    </TabHeader>
  );
}, isEqual);
