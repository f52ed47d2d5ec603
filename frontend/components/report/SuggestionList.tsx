import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuggestionRow } from './SuggestionRow';
import type { FoodSuggestionRequest } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import type { NutrientCode } from '../../domain/nutrients';
import { useFoodSuggestions } from '../../hooks/report/useFoodSuggestions';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Notice } from '../ui/Notice';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type Props = { request: FoodSuggestionRequest; date: CalendarDate; focusCode: NutrientCode | null };

export function SuggestionList({ request, date, focusCode }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { data: suggestions, error, isPaused, isPlaceholderData, refetch } = useFoodSuggestions(request);

  if (isPaused)
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('suggestions.offline')} />;
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!suggestions) return <ListSkeleton rowCount={3} />;
  if (suggestions.length === 0) return <Text color="onTrack">{t('suggestions.noMatch')}</Text>;
  return (
    <View>
      {suggestions.map((suggestion) => (
        <SuggestionRow
          key={suggestion.food.id}
          suggestion={suggestion}
          date={date}
          focusCode={focusCode}
          isDisabled={isPlaceholderData}
        />
      ))}
    </View>
  );
}
