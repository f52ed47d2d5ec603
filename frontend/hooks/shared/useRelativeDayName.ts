import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { type CalendarDate, countDaysBetween } from '../../domain/dates';

/** "Yesterday", "Today" or "Tomorrow", and null for any other `date`. */
export function useRelativeDayName(date: CalendarDate): string | null {
  const { t } = useTranslation();
  const dayOffset = countDaysBetween(useToday(), date);
  if (dayOffset === -1) return t('yesterday');
  if (dayOffset === 0) return t('today');
  return dayOffset === 1 ? t('tomorrow') : null;
}
