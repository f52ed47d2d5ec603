import { renderHook } from '@testing-library/react-native';

import { useDeferredRows } from './useDeferredRows';

/** Returns the rows of each render that follows the change. Each character is a row. */
function listRenders(initialText, nextText) {
  const renders = [];
  const { rerender } = renderHook((rows) => renders.push(useDeferredRows(rows).join('')), {
    initialProps: [...initialText],
  });
  rerender([...nextText]);
  return renders.slice(1);
}

it('replaces the first six rows before the others', () => {
  expect(listRenders('abcdefgh', 'ABCDEFGH')).toEqual(['ABCDEFgh', 'ABCDEFGH']);
});

it('keeps no previous row beyond the end of a shorter list', () => {
  expect(listRenders('abcdefgh', 'AB')[0]).toBe('AB');
});
