import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseCard } from './CourseCard';
import type { CourseSummary } from '../../api/generated';
import type { ProgressByLessonId } from '../../domain/lessonProgress';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { title: string; courses: CourseSummary[]; progressById: ProgressByLessonId };

export function CourseGrid({ title, courses, progressById }: Props): ReactNode {
  if (courses.length === 0) return null;
  return (
    <Column gap="gap">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {chunk(courses, 2).map((pair) => (
        <Row key={pair[0].id} style={styles.row}>
          {pair.map((course) => (
            <CourseCard key={course.id} course={course} progressById={progressById} style={styles.cell} />
          ))}
          {pair.length === 1 && <View style={styles.cell} />}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, cell: { flex: 1 } });
