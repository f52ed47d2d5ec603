import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodRead } from '../../api/generated';
import { AddFoodFooter } from '../../components/foods/AddFoodFooter';
import { AddFoodHeader, type AddFoodTab } from '../../components/foods/AddFoodHeader';
import { FoodActions } from '../../components/foods/FoodActions';
import { FoodList } from '../../components/foods/FoodList';
import { QuickAddSheet } from '../../components/foods/QuickAddSheet';
import { RecipeLogList } from '../../components/recipes/RecipeLogList';
import { PortionSheet } from '../../components/shared/PortionSheet';
import { Screen } from '../../components/shared/Screen';
import { AddedEntriesContext } from '../../context/AddedEntriesContext';
import type { FoodAmount } from '../../domain/portions';
import { getTypedAmount } from '../../domain/search/typedQuantity';
import { useDeferredGoBack } from '../../hooks/foods/useDeferredGoBack';
import { useFoodSearch } from '../../hooks/foods/useFoodSearch';
import { type FoodShortlists, useFoodShortlists } from '../../hooks/foods/useFoodShortlists';
import { type SearchIndexes, useSearchIndexes } from '../../hooks/foods/useSearchIndexes';
import { useAddedEntries } from '../../hooks/log/useAddedEntries';
import type { EntrySlot } from '../../hooks/log/useLogActions';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';

/** `selectedFood` is open in the Portion sheet. The scanner and the custom food form return with it. */
type Params = EntrySlot & { selectedFood?: FoodRead };
type ContentProps = Params & FoodShortlists & { searchIndexes: SearchIndexes };

function AddFoodContent({
  date,
  meal,
  selectedFood,
  shortlists,
  usualAmountsByFoodId,
  loggedFoodIds,
  searchIndexes,
}: ContentProps): ReactNode {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const goBackAfterSave = useDeferredGoBack();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<AddFoodTab>('foods');
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const query = searchText.trim();
  const search = useFoodSearch(tab === 'foods' ? query : '', searchIndexes, loggedFoodIds);
  const slot = { date, meal };
  const addedEntries = useAddedEntries(slot);
  const isOffline = tab === 'foods' && search.isOffline;
  const title = t(`addTo.${meal}`);

  function getAmount(food: FoodRead): FoodAmount | undefined {
    return getTypedAmount(food, search.quantity) ?? usualAmountsByFoodId.get(food.id);
  }

  function searchLibrary(): void {
    setSearchText(search.foodText);
    setTab('library');
  }

  function selectFood(food?: FoodRead): void {
    navigation.dispatch(CommonActions.setParams({ selectedFood: food }));
  }

  return (
    <Screen
      isPlain
      isScrollable={false}
      title={date === today ? title : `${title} · ${formatDate(date, 'short')}`}
      header={
        <AddFoodHeader
          {...slot}
          searchText={searchText}
          tab={tab}
          onChangeSearchText={setSearchText}
          onChangeTab={setTab}
        />
      }
      footer={
        (isOffline || addedEntries.entries.length > 0) && (
          <AddFoodFooter
            isOffline={isOffline}
            addedEntries={addedEntries.entries}
            onDone={navigation.goBack}
          />
        )
      }
    >
      <AddedEntriesContext value={addedEntries}>
        {tab === 'foods' ? (
          <FoodList
            shortlists={shortlists}
            query={query}
            search={search}
            getAmount={getAmount}
            actions={
              <FoodActions
                slot={slot}
                query={search.foodText}
                onQuickAdd={() => setIsQuickAddOpen(true)}
                onSearchLibrary={searchLibrary}
              />
            }
            onSelect={selectFood}
          />
        ) : (
          <RecipeLogList {...slot} source={tab} searchText={searchText} onSaved={goBackAfterSave} />
        )}
      </AddedEntriesContext>
      {selectedFood && (
        <PortionSheet
          {...slot}
          food={selectedFood}
          preferredAmount={getAmount(selectedFood)}
          onClose={() => selectFood(undefined)}
          onSaved={goBackAfterSave}
        />
      )}
      {isQuickAddOpen && (
        <QuickAddSheet {...slot} onClose={() => setIsQuickAddOpen(false)} onSaved={goBackAfterSave} />
      )}
    </Screen>
  );
}

/** Reads the stored foods and the log above the search text, so that a keystroke does not run their hooks. */
export function AddFoodScreen({ route }: StaticScreenProps<Params>): ReactNode {
  const shortlists = useFoodShortlists(route.params.meal);
  const searchIndexes = useSearchIndexes();
  return <AddFoodContent {...route.params} {...shortlists} searchIndexes={searchIndexes} />;
}
