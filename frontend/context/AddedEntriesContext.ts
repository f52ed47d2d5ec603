import { createContext } from 'react';

import type { LogEntryRead } from '../api/generated';

/** The entries logged since Add food opened. A row cannot hold its own, because FlashList recycles rows. */
export const AddedEntriesContext = createContext<LogEntryRead[]>([]);
