import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContinueWatchingCard } from './ContinueWatchingCard';
import { CourseGrid } from './CourseGrid';
import { CourseShelves } from './CourseShelves';
import { GuideCard } from './GuideCard';
import { LearnCredits } from './LearnCredits';
import { LearnFilterBar } from './LearnFilterBar';
import type { GuideSummary, LearnCategory } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { filterLearnItems, type LearnFilter } from '../../domain/learnCatalogue';
import { useLearnCatalogue } from '../../hooks/learn/useLearnContent';
import { useLessonProgress } from '../../hooks/learn/useLessonProgress';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';
import { EmptyState } from '../shared/EmptyState';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryState } from '../shared/QueryState';
import { Column } from '../ui/Layout';
import { RecyclingList } from '../ui/RecyclingList';
import { Text } from '../ui/Text';

const EMPTY_FILTER: LearnFilter = { category: null, searchText: '' };

/** The Learn segment of the Explore tab. */
export function LearnSection(): ReactNode {
  const { t } = useTranslation('learn');
  const catalogueQuery = useLearnCatalogue();
  const { progressById, refetchProgress } = useLessonProgress();
  const refreshControl = useRefreshControl(() => Promise.all([catalogueQuery.refetch(), refetchProgress()]));
  const listRef = useRef<FlashListRef<GuideSummary>>(null);
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const isFiltered = filter.category !== null || filter.searchText.trim() !== '';
  const courses = filterLearnItems(catalogueQuery.data?.courses ?? [], filter);
  const guides = filterLearnItems(catalogueQuery.data?.guides ?? [], filter);

  function showCategory(category: LearnCategory): void {
    setFilter({ ...filter, category });
    listRef.current?.scrollToTop();
  }

  const header = (
    <Column gap="gap" style={styles.header}>
      <OfflineBanner message={t('offline')} />
      <LearnFilterBar filter={filter} onChange={setFilter} />
      <QueryState query={catalogueQuery}>
        {() =>
          courses.length + guides.length === 0 && (
            <EmptyState
              illustration={isFiltered ? 'magnifyingGlass' : 'books'}
              title={t(isFiltered ? 'noResults.title' : 'empty.title')}
              message={t(isFiltered ? 'noResults.message' : 'empty.message')}
              action={
                isFiltered
                  ? { label: t('noResults.action'), onPress: () => setFilter(EMPTY_FILTER) }
                  : undefined
              }
            />
          )
        }
      </QueryState>
      {isFiltered ? (
        <CourseGrid
          title={filter.category ? t(`categories.${filter.category}`) : t('courses')}
          courses={courses}
          progressById={progressById}
        />
      ) : (
        <>
          <ContinueWatchingCard courses={courses} progressById={progressById} />
          <CourseShelves courses={courses} progressById={progressById} onSelectCategory={showCategory} />
        </>
      )}
      {guides.length > 0 && (
        <Text variant="heading" role="heading" style={styles.guidesHeading}>
          {t('guides')}
        </Text>
      )}
    </Column>
  );

  return (
    <RecyclingList
      ref={listRef}
      data={guides}
      keyExtractor={(guide) => guide.id}
      renderItem={({ item }) => <GuideCard guide={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={courses.length + guides.length > 0 ? <LearnCredits /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page },
  header: { paddingBottom: spacing.gap },
  guidesHeading: { marginTop: spacing.sm },
});
