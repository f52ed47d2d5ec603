import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { uploadLessonVideo } from '../../api/generated';
import { uploadOptions } from '../../api/uploads';
import { useServices } from '../../context/ServicesContext';
import type { PickedFile } from '../../services/fileExchange';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_VIDEO_MEGABYTES = 500;

export type VideoUpload = {
  file: PickedFile | null;
  isPicking: boolean;
  /** Why the last file that was chosen cannot be used. */
  pickErrorCode: string | null;
  /** The share that has been sent. Null unless an upload is running. */
  progress: number | null;
  pickVideo: () => void;
  uploadVideo: (lessonId: string, file: PickedFile) => Promise<unknown>;
  cancelUpload: () => void;
};

export function useVideoUpload(): VideoUpload {
  const { fileExchange, createUploadPart, streamingUploadAdapter } = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [pickErrorCode, setPickErrorCode] = useState<string | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const picking = useMutation({
    mutationFn: () => fileExchange.pickFile(['video/mp4']),
    onMutate: () => setPickErrorCode(null),
    onError: () => setPickErrorCode('unexpected'),
    onSuccess: (pickedFile) => {
      if (!pickedFile) return;
      if (pickedFile.size > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE) setPickErrorCode('too_large');
      else setFile(pickedFile);
    },
  });

  async function uploadVideo(lessonId: string, videoFile: PickedFile): Promise<unknown> {
    const body = { file: await createUploadPart(videoFile) };
    abortControllerRef.current = new AbortController();
    setProgress(0);
    return uploadLessonVideo({
      path: { lesson_id: lessonId },
      body,
      adapter: streamingUploadAdapter,
      signal: abortControllerRef.current.signal,
      onUploadProgress: ({ loaded }) =>
        setProgress((share) => (share === null ? null : Math.min(1, loaded / videoFile.size))),
      ...uploadOptions,
    }).finally(() => setProgress(null));
  }

  return {
    file,
    isPicking: picking.isPending,
    pickErrorCode,
    progress,
    pickVideo: picking.mutate,
    uploadVideo,
    cancelUpload: () => abortControllerRef.current?.abort(),
  };
}
