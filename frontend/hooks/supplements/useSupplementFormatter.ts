import { useTranslation } from 'react-i18next';

import type { DoseUnit, SupplementRead } from '../../api/generated';
import { addCalendarDays } from '../../domain/dates';
import { getNutrient, type NutrientAmounts, type NutrientCode } from '../../domain/nutrients';
import { REPORT_CODES } from '../../domain/reportSections';
import { isDailySchedule } from '../../domain/supplementSchedule';
import { useFormatter } from '../shared/useFormatter';

/** Any Monday serves to name the weekdays. */
const REFERENCE_MONDAY = '2024-01-01';

type WeekdayStyle = 'weekdayInitial' | 'weekdayShort' | 'weekday';

type SupplementFormatter = {
  formatUnit: (unit: DoseUnit) => string;
  formatWeekday: (isoWeekday: number, style: WeekdayStyle) => string;
  /** "Every day" or "Mon, Thu". */
  formatSchedule: (supplement: SupplementRead) => string;
  /** A dose as its label gives it: "1,000 IU" or "6 nutrients". */
  formatLabel: (supplement: SupplementRead) => string;
  /** A logged dose: "25 µg" or "6 nutrients". */
  formatDoseNutrients: (amounts: NutrientAmounts) => string;
  /** Names a row of a label. The two forms of vitamin A are told apart. */
  getLabelRowName: (code: NutrientCode) => string;
};

export function useSupplementFormatter(): SupplementFormatter {
  const { t } = useTranslation('supplements');
  const { formatDate, formatNumber, formatNutrient, getName } = useFormatter();

  function formatUnit(unit: DoseUnit): string {
    return unit === 'IU' ? t('internationalUnit') : unit;
  }

  function formatWeekday(isoWeekday: number, style: WeekdayStyle): string {
    return formatDate(addCalendarDays(REFERENCE_MONDAY, isoWeekday - 1), style);
  }

  function formatSchedule({ weekdays }: SupplementRead): string {
    if (isDailySchedule(weekdays)) return t('schedule.daily');
    const style = weekdays.length === 1 ? 'weekday' : 'weekdayShort';
    return weekdays.map((weekday) => formatWeekday(weekday, style)).join(', ');
  }

  function formatLabel({ labelAmounts }: SupplementRead): string {
    if (labelAmounts.length > 1) return t('nutrientCount', { count: labelAmounts.length });
    return `${formatNumber(labelAmounts[0].amount)} ${formatUnit(labelAmounts[0].unit)}`;
  }

  function formatDoseNutrients(amounts: NutrientAmounts): string {
    const codes = REPORT_CODES.filter((code) => amounts[code] > 0);
    if (codes.length !== 1) return t('nutrientCount', { count: codes.length });
    return formatNutrient(codes[0], amounts[codes[0]]);
  }

  function getLabelRowName(code: NutrientCode): string {
    return code === 'vitamin_a' || code === 'retinol' ? t(`labelRows.${code}`) : getName(getNutrient(code));
  }

  return { formatUnit, formatWeekday, formatSchedule, formatLabel, formatDoseNutrients, getLabelRowName };
}
