import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseRead } from '../../api/generated';
import { getCourseProgress, type ProgressByLessonId } from '../../domain/lessonProgress';
import { useOpenLesson } from '../../hooks/learn/useLearnNavigation';
import { Button } from '../ui/Button';

type Props = { course: CourseRead; progressById: ProgressByLessonId };

export function CoursePlayButton({ course, progressById }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const openLesson = useOpenLesson();
  const { isComplete, lastWatchedTime, nextLesson } = getCourseProgress(course.lessons, progressById);

  function getLabel(): string {
    if (nextLesson.isLocked) return t('common:unlock');
    if (isComplete) return t('watchAgain');
    return lastWatchedTime === null ? t('startCourse') : t('continueCourse');
  }

  return (
    <Button
      label={getLabel()}
      icon={nextLesson.isLocked ? 'lock-closed' : 'play'}
      onPress={() => openLesson(course.id, nextLesson)}
    />
  );
}
