import { type ReactNode, useDeferredValue, useState } from 'react';

import { EntrySheet } from './EntrySheet';
import { MealCard } from './MealCard';
import type { LogEntryRead, Meal } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getMealEntries, MEALS } from '../../domain/logDays';
import { useDelayedWrites } from '../../hooks/log/useDelayedWrites';
import { type MealSuggestions, useMealSuggestions } from '../../hooks/log/useMealSuggestions';
import { useOrderedEntries } from '../../hooks/log/useOrderedEntries';

/** The suggestions and the other meals stand below the breakfast, so they render after the first frame. */
const FIRST_FRAME_MEALS: readonly Meal[] = ['breakfast'];
const NO_SUGGESTIONS: MealSuggestions = { previousDayEntries: [], usualFoods: [] };

type Props = { date: CalendarDate; entries: LogEntryRead[] };

export function MealCards({ date, entries }: Props): ReactNode {
  const isFirstFrame = useDeferredValue(false, true);
  const meals = isFirstFrame ? FIRST_FRAME_MEALS : MEALS;
  const orderedEntries = useOrderedEntries(entries);
  const getSuggestions = useMealSuggestions(date);
  const unsyncedIds = new Set(useDelayedWrites().map((write) => write.change.itemId));
  const [editedEntry, setEditedEntry] = useState<LogEntryRead | null>(null);

  return (
    <>
      {meals.map((meal) => (
        <MealCard
          key={meal}
          date={date}
          meal={meal}
          entries={getMealEntries(orderedEntries, meal)}
          unsyncedIds={unsyncedIds}
          suggestions={isFirstFrame ? NO_SUGGESTIONS : getSuggestions(meal)}
          onEditEntry={setEditedEntry}
        />
      ))}
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
