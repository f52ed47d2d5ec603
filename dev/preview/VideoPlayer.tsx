import type { VideoPlayerProps } from 'frontend/services/videoPlayer';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';

function playFrom(video: HTMLVideoElement | null, positionS: number): void {
  if (!video) return;
  video.currentTime = positionS;
  // A load failure also fires the `error` event, and a refused autoplay leaves the play button.
  video.play().catch(() => undefined);
}

/** The browser's own video element. */
export function VideoPlayer({
  ref,
  label,
  source,
  onPositionChange,
  onStop,
  onStall,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    videoRef.current?.setAttribute('src', source.url);
    playFrom(videoRef.current, source.startPositionS);
  }, [source]);

  useImperativeHandle(ref, () => ({ playFrom: (positionS) => playFrom(videoRef.current, positionS) }), []);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      controls
      playsInline
      style={{ width: '100%', height: '100%' }}
      onTimeUpdate={({ currentTarget: video }) => {
        if (video.readyState >= video.HAVE_CURRENT_DATA) onPositionChange(video.currentTime, !video.paused);
      }}
      onSeeking={({ currentTarget: video }) => onPositionChange(video.currentTime, false)}
      onPause={onStop}
      onWaiting={onStall}
      onError={onError}
    />
  );
}
