import { useRef } from 'react';

/**
 * Returns a function that runs a queued write unless the previous one is still being stored, so that a
 * double tap logs once. `useEnqueueWrite` has already told the user about a failure.
 */
export function useSingleFlight(): (runWrite: () => Promise<unknown>) => void {
  const isRunningRef = useRef(false);
  return (runWrite) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void runWrite()
      .catch((error: unknown) => console.warn('failed to queue a write', error))
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}
