import { type ReactNode, useState } from 'react';

import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { MealCard } from './MealCard';
import { MealSuggestionTiles } from './MealSuggestionTiles';
import type { LogEntryRead } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getMealEntries, MEALS } from '../../domain/logDays';
import { useDelayedWrites } from '../../hooks/log/useDelayedWrites';
import { useMealSuggestions } from '../../hooks/log/useMealSuggestions';
import { useOrderedEntries } from '../../hooks/log/useOrderedEntries';

type Props = { date: CalendarDate; entries: LogEntryRead[] };

export function MealCards({ date, entries }: Props): ReactNode {
  const orderedEntries = useOrderedEntries(entries);
  const getSuggestions = useMealSuggestions(date);
  const unsyncedIds = new Set(useDelayedWrites().map((write) => write.change.itemId));
  const [editedEntry, setEditedEntry] = useState<LogEntryRead | null>(null);

  return (
    <>
      {MEALS.map((meal) => {
        const mealProps = { date, meal, entries: getMealEntries(orderedEntries, meal) };
        return (
          <MealCard key={meal} {...mealProps}>
            {mealProps.entries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                isUnsynced={unsyncedIds.has(entry.id)}
                onPress={() => setEditedEntry(entry)}
              />
            ))}
            <MealSuggestionTiles {...mealProps} suggestions={getSuggestions(meal)} />
          </MealCard>
        );
      })}
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
