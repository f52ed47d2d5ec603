import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorNotice } from './ErrorNotice';
import { QueryState } from './QueryState';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { PagedQuery } from '../../hooks/shared/usePagedQuery';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';
import { RecyclingList } from '../ui/RecyclingList';

type Props<Item> = {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  columnCount?: number;
};

/** A list of cards that owns its loading, empty, offline, error, refresh and next-page states. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
  columnCount,
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <RecyclingList
      data={query.data}
      numColumns={columnCount}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.cell}>
          <QueryState query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.cell}>
          {query.isFetchingNextPage && <ActivityIndicator color={colors.accent} />}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={loadNextPage} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page - spacing.gap / 2, paddingVertical: spacing.gap / 2 },
  cell: { flexGrow: 1, padding: spacing.gap / 2 },
});
