import { type ReactNode, useDeferredValue, useState } from 'react';

import { EntrySheet } from './EntrySheet';
import { MealCard } from './MealCard';
import type { LogEntryRead, Meal } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getMealEntries, MEALS } from '../../domain/logDays';
import { useDelayedWrites } from '../../hooks/log/useDelayedWrites';
import { useMealSuggestions } from '../../hooks/log/useMealSuggestions';
import { useOrderedEntries } from '../../hooks/log/useOrderedEntries';

/** The other meals start below the fold, so they render after the first frame. */
const FIRST_FRAME_MEALS: readonly Meal[] = ['breakfast'];

type Props = { date: CalendarDate; entries: LogEntryRead[] };

export function MealCards({ date, entries }: Props): ReactNode {
  const meals = useDeferredValue(MEALS, FIRST_FRAME_MEALS);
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
          suggestions={getSuggestions(meal)}
          onEditEntry={setEditedEntry}
        />
      ))}
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
