import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseRead } from '../../api/generated';
import { useOpenLesson } from '../../hooks/learn/useLearnNavigation';
import { useLessonProgress } from '../../hooks/learn/useLessonProgress';
import { Button } from '../ui/Button';

type Props = { course: CourseRead; lessonId: string };

/** It becomes the main action once the current lesson is done. */
export function NextLessonButton({ course, lessonId }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const variant = useLessonProgress().progressById[lessonId]?.done ? 'primary' : 'tinted';
  const nextLesson = course.lessons.at(course.lessons.findIndex(({ id }) => id === lessonId) + 1);

  if (!nextLesson) {
    const showCourse = StackActions.popTo('Course', { courseId: course.id });
    return (
      <Button variant={variant} label={t('backToCourse')} onPress={() => navigation.dispatch(showCourse)} />
    );
  }
  return (
    <Button
      variant={variant}
      icon={nextLesson.isLocked ? 'lock-closed' : 'play-skip-forward'}
      label={t('nextLesson', { title: nextLesson.title })}
      onPress={() => openLesson(course.id, nextLesson)}
    />
  );
}
