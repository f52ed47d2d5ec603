import { useEffect, useState } from 'react';

import { useIsOnline } from '../../context/connectivity';
import { useScreenLog } from '../../context/ScreenLogContext';
import type { QueuedWrite } from '../../storage/writeQueue';

const NOTICE_DELAY_MS = 3_000;

/** The pending writes, once they have waited long enough to mention. A normal save shows no sync state. */
export function useDelayedWrites(): QueuedWrite[] {
  const isOnline = useIsOnline();
  const pendingWrites = useScreenLog().writes.filter((write) => write.rejectionCode === null);
  const firstSequence = pendingWrites.at(0)?.sequence;
  const [delayedSequence, setDelayedSequence] = useState<number>();

  useEffect(() => {
    if (firstSequence === undefined) return;
    const timer = setTimeout(() => setDelayedSequence(firstSequence), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [firstSequence]);

  return !isOnline || delayedSequence === firstSequence ? pendingWrites : [];
}
