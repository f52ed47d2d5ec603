import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import { useEffect, useState } from 'react';

import { type LessonProgressRead, type LessonRead, listLessonProgress } from '../../api/generated';
import { getStartingProgress, type ProgressByLessonId } from '../../domain/lessonProgress';
import { ProgressRecorder } from '../../services/progressRecorder';
import { useEnqueueWrite, useSyncedList } from '../shared/useWriteQueue';

const PROGRESS_LIST_NAME = 'lessonProgress';

type LessonProgress = { progressById: ProgressByLessonId; refetchProgress: () => Promise<unknown> };

/** The member's progress in every lesson, including the saves that are still queued. */
export function useLessonProgress(): LessonProgress {
  const { items, query } = useSyncedList(PROGRESS_LIST_NAME, async () => (await listLessonProgress()).data);
  return { progressById: keyBy(items, 'id'), refetchProgress: query.refetch };
}

/** Saves go through the write queue, which retries them until the server confirms. */
export function useProgressRecorder(lesson: LessonRead): ProgressRecorder {
  const enqueueWrite = useEnqueueWrite();
  const { progressById } = useLessonProgress();

  function saveProgress(progress: LessonProgressRead): void {
    const { id, ...body } = progress;
    void enqueueWrite({
      call: { operation: 'saveLessonProgress', options: { path: { lesson_id: id }, body } },
      change: { listName: PROGRESS_LIST_NAME, itemId: id, item: progress },
      label: lesson.title,
    });
  }

  const [recorder] = useState(() => {
    const progress = getStartingProgress(lesson, compact([lesson.progress, progressById[lesson.id]]));
    return new ProgressRecorder(progress, lesson.seconds, saveProgress);
  });
  useEffect(() => () => recorder.saveChanges(), [recorder]);
  return recorder;
}
