import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseRead } from '../../api/generated';
import { findNextLesson } from '../../domain/learnCatalogue';
import { useOpenLesson } from '../../hooks/learn/useLearnNavigation';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

type Props = { course: CourseRead; lessonId: string };

/** The main action of a lesson that is done. */
export function NextLessonButton({ course, lessonId }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const nextLesson = findNextLesson(course.lessons, lessonId);

  if (!nextLesson) {
    const showCourse = StackActions.popTo('Course', { courseId: course.id });
    return <Button label={t('backToCourse')} onPress={() => navigation.dispatch(showCourse)} />;
  }
  return (
    <Button
      icon={nextLesson.isLocked ? 'lock-closed' : 'play-skip-forward'}
      label={t('nextLesson', { title: nextLesson.title })}
      onPress={() => openLesson(course.id, nextLesson)}
    />
  );
}

/** The header action of an unfinished lesson, whose transcript needs the space of the footer. */
export function SkipLessonButton({ course, lessonId }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const openLesson = useOpenLesson();
  const nextLesson = findNextLesson(course.lessons, lessonId);
  if (!nextLesson) return null;
  return (
    <IconButton
      icon="play-skip-forward"
      label={t('nextLesson', { title: nextLesson.title })}
      onPress={() => openLesson(course.id, nextLesson)}
    />
  );
}
