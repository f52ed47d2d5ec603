import sortBy from 'lodash/sortBy';

import type { LogEntryRead } from '../../api/generated';
import { useScreenLog } from '../../context/ScreenLogContext';

/** Sorts `entries` by creation time, as the server does, so that Undo returns an entry to its position. */
export function useOrderedEntries(entries: LogEntryRead[]): LogEntryRead[] {
  const creations = useScreenLog().writes.filter((write) => write.call.operation === 'createLogEntry');
  const unconfirmedIds = new Set(creations.map((write) => write.change.itemId));
  // The time of an unconfirmed entry is from the phone's clock, which is not comparable with the server's.
  return sortBy(entries, (entry) => (unconfirmedIds.has(entry.id) ? Infinity : Date.parse(entry.createdAt)));
}
