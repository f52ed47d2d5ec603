import { useTranslation } from 'react-i18next';

import { addCalendarDays, type CalendarDate } from '../../domain/dates';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriods';
import { useToday } from '../shared/useClock';
import { useFormatter } from '../shared/useFormatter';

/** "Today", "Monday 4 January", "Last 7 days" or "26 Dec – 1 Jan". */
export function usePeriodLabel(period: ReportPeriod, endDate: CalendarDate): string {
  const { t } = useTranslation(['report', 'common']);
  const { formatDate } = useFormatter();
  const today = useToday();

  if (period === 'week') {
    if (endDate === today) return t('lastSevenDays');
    return `${formatDate(getPeriodRange(period, endDate).startDate, 'short')} – ${formatDate(endDate, 'short')}`;
  }
  if (endDate === today) return t('common:today');
  if (endDate === addCalendarDays(today, -1)) return t('common:yesterday');
  if (endDate === addCalendarDays(today, 1)) return t('common:tomorrow');
  return formatDate(endDate, 'long');
}
