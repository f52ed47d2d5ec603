import { useTranslation } from 'react-i18next';

import type { LessonProgressRead, LessonSummary } from '../../api/generated';
import { getWatchedShare } from '../../domain/lessonProgress';

/** Returns a function that describes a lesson's state. A playable lesson that was not started has none. */
export function useLessonStatusText(): (
  lesson: LessonSummary,
  progress?: LessonProgressRead,
) => string | null {
  const { t } = useTranslation('learn');
  return (lesson, progress) => {
    if (lesson.isLocked) return t('status.locked');
    if (!lesson.isReady) return t('status.preparing');
    if (progress?.done) return t('status.done');
    const percent = Math.floor(100 * getWatchedShare(progress?.watchedRanges, lesson.seconds));
    return percent > 0 ? t('status.watched', { percent }) : null;
  };
}
