import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeRow } from './RecipeRow';
import type { RecipeSummary } from '../../api/generated';
import { useUnpublishedRecipes } from '../../hooks/moderation/useRecipeModeration';
import { useRecipeList } from '../../hooks/recipes/useRecipes';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';
import { EmptyState } from '../shared/EmptyState';
import { PagedList } from '../shared/PagedList';
import { SegmentBar } from '../shared/SegmentBar';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';

const TABS = ['published', 'unpublished'] as const;

/** The moderators' view of the library, without diet filters. */
export function LibraryManager(): ReactNode {
  const { t } = useTranslation(['moderation', 'recipes']);
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('published');
  const [searchText, setSearchText] = useState('');
  const publishedRecipes = useRecipeList('library', useDebouncedValue(searchText));
  const unpublishedRecipes = useUnpublishedRecipes();

  function renderRow(recipe: RecipeSummary): ReactNode {
    return (
      <RecipeRow
        recipe={recipe}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
      />
    );
  }

  return (
    <>
      <SegmentBar>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`library.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'published' && (
          <SearchField
            placeholder={t('recipes:browse.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </SegmentBar>
      {tab === 'published' && (
        <PagedList
          query={publishedRecipes}
          renderItem={renderRow}
          emptyState={
            <EmptyState
              illustration="magnifyingGlass"
              title={t('recipes:browse.noMatchTitle')}
              message={t('recipes:browse.otherWords')}
            />
          }
        />
      )}
      {tab === 'unpublished' && (
        <PagedList
          query={unpublishedRecipes}
          renderItem={renderRow}
          emptyState={
            <EmptyState
              illustration="books"
              title={t('library.emptyTitle')}
              message={t('library.emptyMessage')}
            />
          }
        />
      )}
    </>
  );
}
