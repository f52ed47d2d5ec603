import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from './Pager';

const onPageChange = jest.fn();

function buildPager(pageIndex) {
  return (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text>Day</Text>
      <Text>Week</Text>
    </Pager>
  );
}

/** Returns the mock of the native `setPage` command. */
function renderPager() {
  render(buildPager(0));
  return jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage').mockImplementation();
}

function swipeToPage(position) {
  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position } });
}

it('reports the page that a swipe selects', () => {
  renderPager();

  swipeToPage(1);

  expect(onPageChange).toHaveBeenLastCalledWith(1);
});

it('scrolls when pageIndex changes', () => {
  const setPage = renderPager();

  screen.rerender(buildPager(1));

  expect(setPage.mock.calls).toEqual([[1]]);
});

it('does not scroll again to the page that a swipe selected', () => {
  const setPage = renderPager();
  swipeToPage(1);

  screen.rerender(buildPager(1));

  expect(setPage).not.toHaveBeenCalled();
});
