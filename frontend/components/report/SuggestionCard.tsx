import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionList } from './SuggestionList';
import { SupplementAdvice } from './SupplementAdvice';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { CalendarDate } from '../../domain/dates';
import { listSuggestableCodes } from '../../domain/deficits';
import type { ReportDay } from '../../domain/indicators';
import { getNutrient, type NutrientCode } from '../../domain/nutrients';
import { getPeriodRange } from '../../domain/reportPeriods';
import { useFoodSuggestionRequest } from '../../hooks/report/useFoodSuggestions';
import { useReportDays } from '../../hooks/report/useReportDays';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type ContentProps = { day: ReportDay; focusCode: NutrientCode | null };

function SuggestionCardContent({ day, focusCode }: ContentProps): ReactNode {
  const { t } = useTranslation('report');
  const { getName } = useFormatter();
  const styles = useStyles();
  const request = useFoodSuggestionRequest(day, focusCode);
  const dayName = day.date === useToday() ? 'today' : 'tomorrow';
  const hasDeficit = Object.keys(request.deficits).length > 0;

  return (
    <Card style={styles.card}>
      <Text variant="button" color="onTint" role="heading">
        {focusCode
          ? t(`suggestions.nutrientTitles.${dayName}`, { name: lowerFirst(getName(getNutrient(focusCode))) })
          : t('suggestions.title')}
      </Text>
      {hasDeficit ? (
        <SuggestionList key={focusCode} request={request} date={day.date} focusCode={focusCode} />
      ) : (
        <Text color="onTrack">{t('suggestions.noDeficit')}</Text>
      )}
      <SupplementAdvice deficits={request.deficits} />
    </Card>
  );
}

type Props = {
  date: CalendarDate;
  /** The nutrient to suggest foods for. If it is not suggestable, the card covers all of the day's deficits. */
  code: NutrientCode;
};

/** The card that members know as "Top up". */
export function SuggestionCard({ date, code }: Props): ReactNode {
  const day = useReportDays(getPeriodRange('day', date)).data?.[0];
  if (!day) return null;
  const focusCode = listSuggestableCodes(day.targets).includes(code) ? code : null;
  return <SuggestionCardContent day={day} focusCode={focusCode} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, backgroundColor: colors.softTint },
}));
