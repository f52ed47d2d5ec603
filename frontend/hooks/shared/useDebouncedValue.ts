import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedValue, DEBOUNCE_DELAY_MS));

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
