/** A browser scrolls an `overflow: hidden` view to reveal a focused field. A phone does not. */
export function preventHiddenOverflowScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
