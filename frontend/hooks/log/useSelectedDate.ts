import { useState } from 'react';

import { type CalendarDate, clampEntryDate } from '../../domain/dates';
import { useToday } from '../shared/useClock';

/** The date that Today shows. A selection lasts until midnight, so that a new day opens on that day. */
export function useSelectedDate(): { date: CalendarDate; selectDate: (date: CalendarDate) => void } {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  return {
    date: selection.selectedOn === today ? selection.date : today,
    selectDate: (date) => setSelection({ date: clampEntryDate(date, today), selectedOn: today }),
  };
}
