import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { FoodRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { isCustomFood } from '../../domain/foods';
import type { FoodAmount } from '../../domain/portions';
import { useDeferredRows } from '../../hooks/foods/useDeferredRows';
import type { FoodQueryResult } from '../../hooks/foods/useFoodSearch';
import type { FoodShortlists } from '../../hooks/foods/useFoodShortlists';
import { EmptyState } from '../shared/EmptyState';
import { FoodRow } from '../shared/FoodRow';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** Every keystroke renders all drawn rows again, so few are drawn beyond the viewport. */
const DRAW_DISTANCE = 120;

/** A heading, or a food's row. */
type Item = string | ComponentProps<typeof FoodRow>;

function renderItem({ item }: { item: Item }): ReactElement {
  if (typeof item !== 'string') return <FoodRow {...item} />;
  return (
    <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
      {item}
    </Text>
  );
}

type Props = Pick<FoodShortlists, 'shortlists'> & {
  query: string;
  search: FoodQueryResult;
  getAmount: (food: FoodRead) => FoodAmount | undefined;
  /** Stands above the shortlists, and below search results. */
  actions: ReactElement;
  onSelect: (food: FoodRead) => void;
};

/** The results for `query`, or the shortlists while it is empty. */
export function FoodList({ shortlists, query, search, getAmount, actions, onSelect }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { colors } = useTheme();
  const hasQuery = query !== '';
  const { foods, partialMatches } = search;

  function buildItem(food: string | FoodRead): Item {
    if (typeof food === 'string') return food;
    // A brand or a description tells foods of one name apart.
    const hasDuplicateName = (foods.find(({ name }) => name === food.name) ?? food) !== food;
    const detail = hasDuplicateName || isCustomFood(food) ? food.description : undefined;
    return { food, amount: getAmount(food), detail, onPress: onSelect };
  }

  const results = partialMatches.length > 0 ? [t('search.partialMatches'), ...partialMatches] : foods;
  const headingsAndFoods = hasQuery
    ? results
    : shortlists.flatMap((shortlist) => [t(`search.${shortlist.name}`), ...shortlist.foods]);
  const items = useDeferredRows(headingsAndFoods.map(buildItem));
  const deferredActions = useDeferredValue(actions);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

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
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={hasQuery ? null : actions}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        <>
          {search.isSearching && items.length > 0 && <ActivityIndicator color={colors.accent} />}
          {hasQuery && !search.isSearching && deferredActions}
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
