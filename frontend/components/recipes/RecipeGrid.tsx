import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecipeCard } from './RecipeCard';
import type { RecipeSummary } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';
import { RecyclingList } from '../ui/RecyclingList';

type Props = { recipes: RecipeSummary[]; emptyState: ReactElement; onRefresh: () => Promise<unknown> };

/** Cards of recipes that are stored on the phone. Lists from the server use PagedList. */
export function RecipeGrid({ recipes, emptyState, onRefresh }: Props): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <RecyclingList
      data={recipes}
      numColumns={2}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <RecipeCard recipe={item} />
        </View>
      )}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page - spacing.gap / 2 },
  cell: { flexGrow: 1, padding: spacing.gap / 2 },
});
