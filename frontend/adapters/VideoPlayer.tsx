import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer as NativePlayer, VideoView } from 'expo-video';
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../services/videoPlayer';

const TIME_UPDATE_INTERVAL_S = 0.5;

function configurePlayer(player: NativePlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
}

function playFrom(player: NativePlayer, positionS: number): void {
  player.currentTime = positionS;
  player.play();
}

export function VideoPlayer({
  ref,
  label,
  source,
  onPositionChange,
  onStop,
  onStall,
  onError,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(null, configurePlayer);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    // The player is released on unmount, and any later call to it throws.
    let isCurrent = true;
    player.replaceAsync(source.url).then(
      () => isCurrent && playFrom(player, source.startPositionS),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [player, source]);

  useImperativeHandle(ref, () => ({ playFrom: (positionS) => playFrom(player, positionS) }), [player]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    // A player that is loading or has failed reports 0, which would overwrite the saved position.
    if (player.status === 'readyToPlay') onPositionChange(currentTime, player.playing);
  });
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (!isPlaying) onStop();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    // A seek that fails produces no time update, and playback must continue from its target.
    if (player.currentTime > 0) onPositionChange(player.currentTime, player.playing);
    if (status === 'loading') onStall();
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
