import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CourseAccessBadge } from './CourseAccessBadge';
import { CourseProgressBar } from './CourseProgressBar';
import { LearnCover } from './LearnCover';
import type { CourseSummary } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { getCourseMinutes } from '../../domain/learnCatalogue';
import { getCourseProgress, type ProgressByLessonId } from '../../domain/lessonProgress';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { course: CourseSummary; progressById: ProgressByLessonId; style: StyleProp<ViewStyle> };

export function CourseCard({ course, progressById, style }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const { lessons } = course;
  const { doneCount, lastWatchedTime } = getCourseProgress(lessons, progressById);
  return (
    <Touchable onPress={() => navigation.navigate('Course', { courseId: course.id })} style={style}>
      <Card style={styles.card}>
        <LearnCover item={course} style={styles.cover} />
        <Column gap="xs" style={styles.details}>
          <Text variant="strong" numberOfLines={3}>
            {course.title}
          </Text>
          {lastWatchedTime === null ? (
            <Text variant="caption" color="secondaryText">
              {t('lessonCount', { count: lessons.length })} ·{' '}
              {t('minutes', { minutes: getCourseMinutes(lessons) })}
            </Text>
          ) : (
            <CourseProgressBar doneCount={doneCount} lessonCount={lessons.length} />
          )}
        </Column>
        <View style={styles.badge}>
          <CourseAccessBadge course={course} isSmall />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  cover: { aspectRatio: 4 / 3, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  details: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.gap, paddingBottom: 14 },
  badge: { position: 'absolute', top: 10, right: 10 },
});
