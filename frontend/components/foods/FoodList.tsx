import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { FoodRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { isCustomFood } from '../../domain/foods';
import type { FoodAmount } from '../../domain/portions';
import type { FoodQueryResult } from '../../hooks/foods/useFoodSearch';
import type { FoodShortlists } from '../../hooks/foods/useFoodShortlists';
import type { EntrySlot } from '../../hooks/log/useLogActions';
import { EmptyState } from '../shared/EmptyState';
import { FoodRow } from '../shared/FoodRow';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** Every keystroke renders all drawn rows again, so few are drawn beyond the viewport. */
const DRAW_DISTANCE = 120;

type Props = EntrySlot &
  Pick<FoodShortlists, 'shortlists'> & {
    query: string;
    search: FoodQueryResult;
    getAmount: (food: FoodRead) => FoodAmount | undefined;
    /** Stands above the shortlists, and below search results. */
    actions: ReactElement;
    onSelect: (food: FoodRead) => void;
  };

/** The results for `query`, or the shortlists while it is empty. */
export function FoodList({
  date,
  meal,
  shortlists,
  query,
  search,
  getAmount,
  actions,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { colors } = useTheme();
  const hasQuery = query !== '';
  const { partialMatches } = search;
  const results = partialMatches.length > 0 ? [t('search.partialMatches'), ...partialMatches] : search.foods;
  const items = hasQuery ? results : shortlists.flatMap(({ name, foods }) => [t(`search.${name}`), ...foods]);
  const listRef = useRef<FlashListRef<string | FoodRead>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  function renderItem(item: string | FoodRead): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
          {item}
        </Text>
      );
    }
    // A brand or a description tells foods of one name apart.
    const hasDuplicateName = (search.foods.find((food) => food.name === item.name) ?? item) !== item;
    const detail = hasDuplicateName || isCustomFood(item) ? item.description : undefined;
    const amount = getAmount(item);
    return <FoodRow food={item} date={date} meal={meal} amount={amount} detail={detail} onPress={onSelect} />;
  }

  function renderEmptyState(): ReactElement {
    if (search.isSearching) return <ListSkeleton />;
    return (
      <EmptyState
        illustration="magnifyingGlass"
        title={hasQuery ? t('search.noResultsTitle', { query }) : t('search.emptyTitle')}
        message={t(hasQuery ? 'search.noResultsMessage' : 'search.emptyMessage')}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => renderItem(item)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasQuery ? null : actions}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        <>
          {search.isSearching && items.length > 0 && <ActivityIndicator color={colors.accent} />}
          {hasQuery && !search.isSearching && actions}
        </>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page },
  heading: { paddingTop: spacing.gap, paddingBottom: spacing.xs },
  footer: { paddingVertical: spacing.gap },
});
