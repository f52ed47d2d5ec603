import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CourseCard } from './CourseCard';
import type { CourseSummary, LearnCategory } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { LEARN_CATEGORIES } from '../../domain/learnCatalogue';
import type { ProgressByLessonId } from '../../domain/lessonProgress';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = {
  courses: CourseSummary[];
  progressById: ProgressByLessonId;
  onSelectCategory: (category: LearnCategory) => void;
};

/** One horizontal list of courses for each category. */
export function CourseShelves({ courses, progressById, onSelectCategory }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  return LEARN_CATEGORIES.map((category) => {
    const categoryCourses = courses.filter((course) => course.category === category);
    const name = t(`categories.${category}`);
    if (categoryCourses.length === 0) return null;
    return (
      <Column key={category}>
        <Row>
          <Text variant="heading" role="heading" style={styles.heading}>
            {name}
          </Text>
          <Button
            isCompact
            variant="plain"
            label={t('common:seeAll')}
            accessibilityLabel={`${t('common:seeAll')}: ${name}`}
            onPress={() => onSelectCategory(category)}
          />
        </Row>
        <FlatList
          horizontal
          data={categoryCourses}
          initialNumToRender={3}
          renderItem={({ item }) => (
            <CourseCard course={item} progressById={progressById} style={styles.card} />
          )}
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      </Column>
    );
  });
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  list: { marginHorizontal: -spacing.page },
  listContent: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
  card: { width: 204 },
});
