import { useState } from 'react';

import { type EntrySlot, useLogActions } from './useLogActions';
import type { FoodRead, LogEntryRead } from '../../api/generated';
import type { AddedEntries } from '../../context/AddedEntriesContext';
import type { FoodAmount } from '../../domain/portions';

/** The value of `AddedEntriesContext`. */
export function useAddedEntries({ date, meal }: EntrySlot): AddedEntries {
  const { logFood, deleteEntry } = useLogActions();
  const [entries, setEntries] = useState<LogEntryRead[]>([]);

  async function addFood(food: FoodRead, amount: FoodAmount): Promise<void> {
    const addedEntry = await logFood({ food, date, meal, ...amount });
    setEntries((currentEntries) => [...currentEntries, addedEntry]);
  }

  async function removeEntry(removedEntry: LogEntryRead): Promise<void> {
    await deleteEntry(removedEntry);
    setEntries((currentEntries) => currentEntries.filter((entry) => entry !== removedEntry));
  }

  return { entries, addFood, removeEntry };
}
