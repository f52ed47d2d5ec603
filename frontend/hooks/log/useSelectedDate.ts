import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { type CalendarDate, clampEntryDate } from '../../domain/dates';
import { useToday } from '../shared/useClock';

/** The date that Today shows. A selection lasts until midnight, or until the open tab is pressed again. */
export function useSelectedDate(): { date: CalendarDate; selectDate: (date: CalendarDate) => void } {
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) setSelection({ date: today, selectedOn: today });
      }),
    [navigation, today],
  );

  return {
    date: selection.selectedOn === today ? selection.date : today,
    selectDate: (date) => setSelection({ date: clampEntryDate(date, today), selectedOn: today }),
  };
}
