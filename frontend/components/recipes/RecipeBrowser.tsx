import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecipeCard, RecipeGridSkeleton } from './RecipeCard';
import { RecipeFilterBar } from './RecipeFilterBar';
import { StoredRecipeGrid } from './StoredRecipeGrid';
import type { RecipeOrigin } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import { getDefaultFilters, type RecipeFilters } from '../../domain/recipeFilters';
import { useIsListOffline, useRecipeList } from '../../hooks/recipes/useRecipes';
import { EmptyState } from '../shared/EmptyState';
import { PagedList } from '../shared/PagedList';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';

const ORIGINS = ['library', 'community'] as const;

type Props = { searchText: string; onClearSearch: () => void };

export function RecipeBrowser({ searchText, onClearSearch }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const defaultFilters = getDefaultFilters(useUser());
  const [origin, setOrigin] = useState<RecipeOrigin>('library');
  const [changedFilters, setChangedFilters] = useState<Partial<RecipeFilters>>({});
  const filters = { ...defaultFilters, ...changedFilters };
  const query = useRecipeList(origin, searchText, filters);
  const isOffline = useIsListOffline(query);
  const isNarrowed = searchText !== '' || !isEqual(filters, defaultFilters);

  function resetSearch(): void {
    setChangedFilters({});
    onClearSearch();
  }

  if (isOffline) return <StoredRecipeGrid searchText={searchText} onRetry={query.refetch} />;
  return (
    <>
      <Column style={styles.controls}>
        <SegmentedControl
          options={ORIGINS.map((value) => ({ value, label: t(`origins.${value}`) }))}
          value={origin}
          onChange={setOrigin}
        />
        <RecipeFilterBar
          filters={filters}
          onChange={(changes) => setChangedFilters({ ...changedFilters, ...changes })}
        />
      </Column>
      <PagedList
        // Each new result starts at the top.
        key={JSON.stringify([origin, searchText, filters])}
        query={query}
        columnCount={2}
        renderItem={(recipe) => <RecipeCard recipe={recipe} />}
        skeleton={<RecipeGridSkeleton />}
        emptyState={
          isNarrowed ? (
            <EmptyState
              illustration="magnifyingGlass"
              title={t('browse.noMatchTitle')}
              message={t('browse.noMatchMessage')}
              action={{ label: t('browse.reset'), onPress: resetSearch }}
            />
          ) : (
            <EmptyState
              illustration="greenSalad"
              title={t('browse.emptyTitle')}
              message={t('browse.emptyMessage')}
              action={{ label: t('create'), onPress: () => navigation.navigate('RecipeEditor', {}) }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: spacing.page, paddingTop: spacing.gap },
});
