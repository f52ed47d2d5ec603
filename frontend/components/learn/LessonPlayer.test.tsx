import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LessonPlayer } from './LessonPlayer';
import { renderInApp } from '../../tests/renderInApp';
import { stubApi } from '../../tests/stubApi';

const LESSON = {
  id: 'lesson',
  title: 'Soak',
  seconds: 100,
  progress: null,
  videoUrl: '/first.mp4',
  videoUrlExpiresAt: '2100-01-01T00:00:00Z',
};
const RENEWED_SOURCE = { url: expect.stringContaining('/second.mp4'), startPositionS: 42 };

const VideoPlayer = jest.fn(() => null);

function getPlayerProps() {
  return VideoPlayer.mock.lastCall[0];
}

function stubRenewal() {
  stubApi({ 'GET /lessons/lesson': () => ({ ...LESSON, videoUrl: '/second.mp4' }) });
}

async function playLesson(fields = {}) {
  await renderInApp(
    <LessonPlayer lesson={{ ...LESSON, ...fields }} playerRef={null} onPositionChange={jest.fn()} />,
    {
      services: { VideoPlayer },
    },
  );
  await act(async () => getPlayerProps().onPositionChange(42.3, true));
}

it('continues from the same position with a new URL after an error', async () => {
  stubRenewal();
  await playLesson();

  await act(async () => getPlayerProps().onError());

  await waitFor(() => expect(getPlayerProps().source).toMatchObject(RENEWED_SOURCE));
});

it('renews an expired URL when playback stalls', async () => {
  stubRenewal();
  await playLesson({ videoUrlExpiresAt: '2020-01-01T00:00:00Z' });

  await act(async () => getPlayerProps().onStall());

  await waitFor(() => expect(getPlayerProps().source).toMatchObject(RENEWED_SOURCE));
});

it('stops when the renewed URL fails too', async () => {
  stubRenewal();
  await playLesson();
  await act(async () => getPlayerProps().onError());
  await waitFor(() => expect(getPlayerProps().source).toMatchObject(RENEWED_SOURCE));

  await act(async () => getPlayerProps().onError());

  expect(await screen.findByText('The video stopped')).toBeOnTheScreen();
});

it('resumes through Retry after the connection returns', async () => {
  await playLesson();
  await act(async () => getPlayerProps().onError());
  const retryButton = await screen.findByRole('button', { name: 'Retry', disabled: false });
  stubRenewal();

  fireEvent.press(retryButton);

  await waitFor(() => expect(getPlayerProps().source).toMatchObject(RENEWED_SOURCE));
});
