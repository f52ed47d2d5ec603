import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SuggestionTile } from './SuggestionTile';
import { UsualFoodTile } from './UsualFoodTile';
import type { LogEntryRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { sumKcal } from '../../domain/logDays';
import { type EntrySlot, useLogActions } from '../../hooks/log/useLogActions';
import type { MealSuggestions } from '../../hooks/log/useMealSuggestions';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { ChipScroller } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';

const MAX_USUAL_FOOD_COUNT = 6;

type Props = EntrySlot & { entries: LogEntryRead[]; suggestions: MealSuggestions };

/** An empty meal offers the previous day's meal. It and today's meals offer the usual foods that they lack. */
export function MealSuggestionTiles({ date, meal, entries, suggestions }: Props): ReactNode {
  const { t } = useTranslation('today');
  const { getName, formatNutrient } = useFormatter();
  const { copyEntry } = useLogActions();
  const today = useToday();

  const repeatableEntries = entries.length === 0 ? suggestions.previousDayEntries : [];
  const usualFoods = suggestions.usualFoods
    .slice(0, MAX_USUAL_FOOD_COUNT)
    .filter(({ food }) => !entries.some((entry) => entry.foodId === food.id));
  const isFinishedMeal = date < today && entries.length > 0;
  if (isFinishedMeal || repeatableEntries.length + usualFoods.length === 0) return null;

  return (
    <Column gap="sm" style={styles.tiles}>
      {repeatableEntries.length > 0 && (
        <SuggestionTile
          title={t(date === today ? 'repeatYesterday' : 'repeatPreviousDay')}
          subtitle={[
            formatNutrient('kcal', sumKcal(repeatableEntries)),
            ...repeatableEntries.map(getName),
          ].join(' · ')}
          leading={<IconTile icon="repeat" />}
          logEntries={() => Promise.all(repeatableEntries.map((entry) => copyEntry(entry, { date, meal })))}
        />
      )}
      {usualFoods.length > 0 && (
        <ChipScroller>
          {usualFoods.map(({ food, usualAmount }) => (
            <UsualFoodTile key={food.id} food={food} date={date} meal={meal} {...usualAmount} />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
