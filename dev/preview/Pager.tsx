import type { PagerProps } from 'frontend/services/platform';
import { type PointerEvent, type ReactNode, useRef } from 'react';

const MIN_SWIPE_DISTANCE = 80;

/** Shows the selected page, and changes it on a horizontal drag. */
export function Pager({ pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const startXRef = useRef(0);

  function startSwipe(event: PointerEvent): void {
    startXRef.current = event.clientX;
  }

  function finishSwipe(event: PointerEvent): void {
    const distance = startXRef.current - event.clientX;
    const nextIndex = pageIndex + Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && children[nextIndex]) onPageChange(nextIndex);
  }

  return (
    <div
      key={pageIndex}
      onPointerDown={startSwipe}
      onPointerUp={finishSwipe}
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, userSelect: 'none' }}
    >
      {children[pageIndex]}
    </div>
  );
}
