import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { type CalendarDate, EARLIEST_DATE, getLatestEntryDate, toCalendarDate } from '../../domain/dates';
import { useToday } from '../../hooks/shared/useClock';

type Props = {
  date: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  renderButton: (openPicker: () => void) => ReactNode;
};

/** A button that opens the platform's calendar, limited to the dates on which an entry is allowed. */
export function EntryDatePicker({ date, onSelect, renderButton }: Props): ReactNode {
  const { t } = useTranslation('today');
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(value: Date): void {
    setIsOpen(false);
    onSelect(toCalendarDate(value));
  }

  return (
    <>
      {renderButton(() => setIsOpen(true))}
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t('chooseDate')}
          value={parseISO(date)}
          minimumDate={parseISO(EARLIEST_DATE)}
          maximumDate={endOfDay(parseISO(getLatestEntryDate(today)))}
          onSelect={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
