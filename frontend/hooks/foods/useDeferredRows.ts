import { useDeferredValue } from 'react';

/** As many rows fit between a search field and the keyboard. */
const IMMEDIATE_ROW_COUNT = 6;

/** Returns the first `rows` at once. The others follow in a deferred render, which a keystroke interrupts. */
export function useDeferredRows<Row>(rows: Row[]): Row[] {
  const deferredRows = useDeferredValue(rows);
  return [...rows.slice(0, IMMEDIATE_ROW_COUNT), ...deferredRows.slice(IMMEDIATE_ROW_COUNT, rows.length)];
}
