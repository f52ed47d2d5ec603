import type { Ref } from 'react';

export type VideoSource = { url: string; startPositionS: number };
export type VideoPlayerHandle = { playFrom: (positionS: number) => void };

/** A player with the platform's controls, including full screen. It fills its parent. */
export type VideoPlayerProps = {
  ref?: Ref<VideoPlayerHandle>;
  label: string;
  /** Each new object is loaded into the same player and starts playing, so full screen is not left. */
  source: VideoSource;
  /** Called at least twice a second during playback, and with the target of a seek. */
  onPositionChange: (positionS: number, isPlaying: boolean) => void;
  /** Called on a pause, at the end, and when the app goes to the background. */
  onStop: () => void;
  /** Called when playback waits for data. */
  onStall: () => void;
  onError: () => void;
};
