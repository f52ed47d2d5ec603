import { act, render } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { VideoPlayer } from './VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

let player;
let props;

beforeEach(() => {
  player = Object.assign(new EventEmitter(), {
    status: 'readyToPlay',
    playing: true,
    play: jest.fn(),
    replaceAsync: jest.fn(async () => undefined),
  });
  useVideoPlayer.mockReturnValue(player);
  props = {
    label: 'Soak',
    source: { url: 'http://localhost/first.mp4', startPositionS: 30 },
    onPositionChange: jest.fn(),
    onStop: jest.fn(),
    onStall: jest.fn(),
    onError: jest.fn(),
  };
});

async function renderPlayer() {
  const view = render(<VideoPlayer {...props} />);
  await act(async () => undefined);
  return view;
}

it('plays from the start position', async () => {
  await renderPlayer();
  expect([player.currentTime, player.play.mock.calls.length]).toEqual([30, 1]);
});

it('loads a renewed source into the same player', async () => {
  const { rerender } = await renderPlayer();
  rerender(<VideoPlayer {...props} source={{ url: 'http://localhost/second.mp4', startPositionS: 55 }} />);
  expect(player.replaceAsync).toHaveBeenLastCalledWith('http://localhost/second.mp4');
});

it('does not use a player that was released while it loaded', async () => {
  render(<VideoPlayer {...props} />).unmount();
  await act(async () => undefined);
  expect(player.play).not.toHaveBeenCalled();
});

it('reports the target of a seek that has to wait for data', async () => {
  await renderPlayer();
  Object.assign(player, { currentTime: 70, playing: false });
  player.emit('statusChange', { status: 'loading' });
  expect(props.onPositionChange).toHaveBeenCalledWith(70, false);
});

it.each([
  ['readyToPlay', [[31.5, true]]],
  ['loading', []],
])('forwards time updates in the status %s as %j', async (status, expectedCalls) => {
  await renderPlayer();
  player.status = status;
  player.emit('timeUpdate', { currentTime: 31.5 });
  expect(props.onPositionChange.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['onStop', 'playingChange', { isPlaying: false }],
  ['onStall', 'statusChange', { status: 'loading' }],
  ['onError', 'statusChange', { status: 'error' }],
])('calls %s on %s with %j', async (callbackName, eventName, payload) => {
  await renderPlayer();
  player.emit(eventName, payload);
  expect(props[callbackName]).toHaveBeenCalledTimes(1);
});
