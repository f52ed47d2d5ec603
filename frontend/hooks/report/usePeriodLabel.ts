import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/dates';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriods';
import { useToday } from '../shared/useClock';
import { useFormatter } from '../shared/useFormatter';
import { useRelativeDayName } from '../shared/useRelativeDayName';

/** "Today", "Monday 4 January", "Last 7 days" or "26 Dec – 1 Jan". */
export function usePeriodLabel(period: ReportPeriod, endDate: CalendarDate): string {
  const { t } = useTranslation('report');
  const { formatDate } = useFormatter();
  const today = useToday();
  const relativeDayName = useRelativeDayName(endDate);

  if (period === 'week') {
    if (endDate === today) return t('lastSevenDays');
    return `${formatDate(getPeriodRange(period, endDate).startDate, 'short')} – ${formatDate(endDate, 'short')}`;
  }
  return relativeDayName ?? formatDate(endDate, 'long');
}
