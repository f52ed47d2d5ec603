import { useIsFocused } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useAccountData } from './AccountContext';
import { useScreenLog } from './ScreenLogContext';
import { useQueuedWrites } from '../hooks/shared/useWriteQueue';
import { renderInApp } from '../tests/renderInApp';
import { buildWrite } from '../tests/writeFactories';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

function LogObserver({ onCommit }) {
  const { queue } = useAccountData();
  const queuedWriteCount = useQueuedWrites().length;
  const shownWriteCount = useScreenLog().writes.length;
  useEffect(() => onCommit({ queue, queuedWriteCount, shownWriteCount }));
  return null;
}

/** Queues a write. Returns how many writes the screen shows in each commit after it. */
async function listShownWriteCounts({ isFocused }) {
  useIsFocused.mockReturnValue(isFocused);
  const commits = [];
  await renderInApp(<LogObserver onCommit={(commit) => void commits.push(commit)} />);
  await act(() => commits[0].queue.enqueueWrite(buildWrite('entry')));
  return commits.filter((commit) => commit.queuedWriteCount > 0).map((commit) => commit.shownWriteCount);
}

it('shows a write on the focused screen in the first commit', async () => {
  expect((await listShownWriteCounts({ isFocused: true }))[0]).toBe(1);
});

it('shows a write on a covered screen in the second commit', async () => {
  expect(await listShownWriteCounts({ isFocused: false })).toEqual([0, 1]);
});
