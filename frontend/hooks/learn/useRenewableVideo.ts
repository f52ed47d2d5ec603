import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { resolveApiUrl } from '../../api/client';
import { getLesson, type LessonRead } from '../../api/generated';
import type { VideoSource } from '../../services/videoPlayer';

type SignedSource = VideoSource & { expiryTime: number };

type RenewableVideo = {
  /** Null once playback has failed and a new URL did not help. */
  source: VideoSource | null;
  renewalError: Error | null;
  isRenewing: boolean;
  renewSource: () => void;
  handleStall: () => void;
  handleError: () => void;
};

function createSource(
  { videoUrl, videoUrlExpiresAt }: LessonRead,
  startPositionS: number,
): SignedSource | null {
  if (videoUrl === null) return null;
  return { url: resolveApiUrl(videoUrl), startPositionS, expiryTime: Date.parse(videoUrlExpiresAt) };
}

/** Replaces a signed URL that stops working, and continues from the same position. */
export function useRenewableVideo(lesson: LessonRead, getPosition: () => number): RenewableVideo {
  const [source, setSource] = useState(() => createSource(lesson, getPosition()));
  const renewal = useMutation({
    mutationFn: () => getLesson({ path: { lesson_id: lesson.id } }),
    onSettled: (response) => setSource(response ? createSource(response.data, getPosition()) : null),
  });

  /** A renewed URL that has not played at all is not renewed again, or a damaged file would loop. */
  function hasRenewalFailed(): boolean {
    return renewal.isSuccess && getPosition() === source?.startPositionS;
  }

  function renewSource(): void {
    if (!renewal.isPending) renewal.mutate();
  }

  return {
    source,
    renewalError: renewal.error,
    isRenewing: renewal.isPending,
    renewSource,
    // A native player can keep waiting on a refused request without reporting an error.
    handleStall: () => {
      if (source && Date.now() >= source.expiryTime && !hasRenewalFailed()) renewSource();
    },
    handleError: () => (hasRenewalFailed() ? setSource(null) : renewSource()),
  };
}
