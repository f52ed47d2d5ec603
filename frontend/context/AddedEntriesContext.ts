import { createContext } from 'react';

import type { FoodRead, LogEntryRead } from '../api/generated';
import type { FoodAmount } from '../domain/portions';

export type AddedEntries = {
  entries: LogEntryRead[];
  addFood: (food: FoodRead, amount: FoodAmount) => Promise<void>;
  removeEntry: (entry: LogEntryRead) => Promise<void>;
};

/** The entries logged with "+" since Add food opened. Rows are reused, so a row cannot hold its own. */
export const AddedEntriesContext = createContext<AddedEntries | null>(null);
