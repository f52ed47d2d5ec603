import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NoOwnRecipes } from './OwnRecipeList';
import { NoStoredRecipes, StoredRecipesNotice } from './StoredRecipeGrid';
import type { FoodRead, Meal } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { useIsListOffline, useRecipeFoods, useStoredRecipes } from '../../hooks/recipes/useRecipes';
import { useDebouncedValue } from '../../hooks/shared/useDebouncedValue';
import { EmptyState } from '../shared/EmptyState';
import { FoodRow } from '../shared/FoodRow';
import { PagedList } from '../shared/PagedList';
import { PortionSheet } from '../shared/PortionSheet';
import { Text } from '../ui/Text';

type Props = {
  source: 'mine' | 'library';
  searchText: string;
  date: CalendarDate;
  meal: Meal;
  onSaved: () => void;
};

/** The recipe tabs of Add food. */
export function RecipeLogList({ source, searchText, onSaved, ...slot }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const user = useUser();
  const debouncedText = useDebouncedValue(searchText.trim());
  const query = useRecipeFoods(source, debouncedText);
  const isOffline = useIsListOffline(query);
  const isOwnList = source === 'mine';
  const storedRecipes = useStoredRecipes(searchText).filter(
    ({ authorId }) => (authorId === user.id) === isOwnList,
  );
  const [selectedFood, setSelectedFood] = useState<FoodRead | null>(null);

  function renderFood(food: FoodRead): ReactNode {
    return <FoodRow food={food} onPress={setSelectedFood} />;
  }

  const noMatches = (
    <EmptyState
      illustration="magnifyingGlass"
      title={t('browse.noMatchTitle')}
      message={t('browse.otherWords')}
    />
  );
  const filterCaption = (
    <Text variant="label" color="secondaryText">
      {t('logList.filtered')}
    </Text>
  );

  return (
    <>
      {isOffline ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.storedList}>
          <StoredRecipesNotice onRetry={query.refetch} />
          {storedRecipes.length === 0 && <NoStoredRecipes />}
          {storedRecipes.map(
            ({ food }) => food.portions.length > 0 && <View key={food.id}>{renderFood(food)}</View>,
          )}
        </ScrollView>
      ) : (
        <PagedList
          key={`${source} ${debouncedText}`}
          query={query}
          header={isOwnList ? undefined : filterCaption}
          renderItem={(food) => <View style={styles.row}>{renderFood(food)}</View>}
          emptyState={isOwnList && debouncedText === '' ? <NoOwnRecipes /> : noMatches}
        />
      )}
      {selectedFood && (
        <PortionSheet {...slot} food={selectedFood} onClose={() => setSelectedFood(null)} onSaved={onSaved} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  storedList: { gap: spacing.xs, padding: spacing.page },
  // Removes the gap that PagedList leaves between cards.
  row: { marginVertical: -spacing.gap / 2 },
});
