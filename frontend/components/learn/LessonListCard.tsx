import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseProgressBar } from './CourseProgressBar';
import { LessonStatusIcon } from './LessonStatusIcon';
import type { CourseRead, LessonSummary } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getCourseProgress, type ProgressByLessonId } from '../../domain/lessonProgress';
import { formatVideoTime } from '../../domain/transcript';
import { useOpenLesson } from '../../hooks/learn/useLearnNavigation';
import { useLessonStatusText } from '../../hooks/learn/useLessonStatusText';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

type Props = { course: CourseRead; progressById: ProgressByLessonId; currentLessonId?: string };

export function LessonListCard({ course, progressById, currentLessonId }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const styles = useStyles();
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
    <Card isList title={t('lessons')}>
      {lastWatchedTime !== null && (
        <View style={styles.progress}>
          <CourseProgressBar doneCount={doneCount} lessonCount={lessons.length} />
        </View>
      )}
      {lessons.map((lesson, index) => {
        const isCurrent = lesson.id === currentLessonId;
        return (
          <View key={lesson.id} style={isCurrent && styles.current}>
            <ListRow
              title={`${index + 1}. ${lesson.title}`}
              subtitle={describeLesson(lesson)}
              leading={<LessonStatusIcon lesson={lesson} progress={progressById[lesson.id]} />}
              onPress={isCurrent ? undefined : () => openLesson(course.id, lesson)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { marginBottom: spacing.sm },
  current: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.softTint,
  },
}));
