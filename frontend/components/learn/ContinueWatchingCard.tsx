import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LearnCover } from './LearnCover';
import { LessonStatusIcon } from './LessonStatusIcon';
import type { CourseSummary } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { listCoursesInProgress, type ProgressByLessonId } from '../../domain/lessonProgress';
import { useOpenLesson } from '../../hooks/learn/useLearnNavigation';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const MAX_ROW_COUNT = 3;

type Props = { courses: CourseSummary[]; progressById: ProgressByLessonId };

export function ContinueWatchingCard({ courses, progressById }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const openLesson = useOpenLesson();
  const items = listCoursesInProgress(courses, progressById).slice(0, MAX_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Card isList title={t('continueWatching')}>
      {items.map(({ course, nextLesson }) => (
        <ListRow
          key={course.id}
          title={nextLesson.title}
          subtitle={course.title}
          leading={<LearnCover item={course} style={styles.cover} />}
          trailing={<LessonStatusIcon lesson={nextLesson} progress={progressById[nextLesson.id]} />}
          onPress={() => openLesson(course.id, nextLesson)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 72, height: 54, marginVertical: spacing.xs, borderRadius: radii.field },
});
