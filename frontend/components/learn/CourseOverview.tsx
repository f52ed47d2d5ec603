import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CourseAccessBadge } from './CourseAccessBadge';
import { CourseProgressBar } from './CourseProgressBar';
import { LearnIntroduction } from './LearnIntroduction';
import { LessonStatusIcon } from './LessonStatusIcon';
import type { CourseRead, LessonSummary } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { getCourseMinutes } from '../../domain/learnCatalogue';
import { getCourseProgress, type ProgressByLessonId } from '../../domain/lessonProgress';
import { formatVideoTime } from '../../domain/transcript';
import { useOpenLesson } from '../../hooks/learn/useLearnNavigation';
import { useLessonStatusText } from '../../hooks/learn/useLessonStatusText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

type Props = { course: CourseRead; progressById: ProgressByLessonId };

export function CourseOverview({ course, progressById }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const openLesson = useOpenLesson();
  const getStatusText = useLessonStatusText();
  const { lessons } = course;
  const { doneCount, lastWatchedTime } = getCourseProgress(lessons, progressById);
  const hasLockedLessons = lessons.some((lesson) => lesson.isLocked);

  function describeLesson(lesson: LessonSummary): string {
    const status =
      getStatusText(lesson, progressById[lesson.id]) ?? (hasLockedLessons && t('status.preview'));
    return [formatVideoTime(lesson.seconds), status].filter(Boolean).join(' · ');
  }

  return (
    <>
      <LearnIntroduction item={course}>
        <CourseAccessBadge course={course} />
        <Badge
          tone="neutral"
          icon="play-circle-outline"
          label={t('lessonCount', { count: lessons.length })}
        />
        <Badge
          tone="neutral"
          icon="time-outline"
          label={t('minutes', { minutes: getCourseMinutes(lessons) })}
        />
      </LearnIntroduction>
      <Card isList title={t('lessons')}>
        {lastWatchedTime !== null && (
          <View style={styles.progress}>
            <CourseProgressBar doneCount={doneCount} lessonCount={lessons.length} />
          </View>
        )}
        {lessons.map((lesson, index) => (
          <ListRow
            key={lesson.id}
            title={`${index + 1}. ${lesson.title}`}
            subtitle={describeLesson(lesson)}
            leading={<LessonStatusIcon lesson={lesson} progress={progressById[lesson.id]} />}
            onPress={() => openLesson(course.id, lesson)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginBottom: spacing.sm } });
