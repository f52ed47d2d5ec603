import { useState } from 'react';

/**
 * Counts how often `rowCount` has fallen, for use as a list's `key`. FlashList 2.0.2 throws on a layout event
 * of a removed last row, which arrives when a list loses a row as its screen is uncovered.
 */
export function useShrinkCount(rowCount: number): number {
  const [previous, setPrevious] = useState({ rowCount, shrinkCount: 0 });
  const shrinkCount = previous.shrinkCount + (rowCount < previous.rowCount ? 1 : 0);
  if (rowCount !== previous.rowCount) setPrevious({ rowCount, shrinkCount });
  return shrinkCount;
}
