import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ResultScrollView } from './ResultScrollView';
import type { FoodRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { isCustomFood } from '../../domain/foods';
import type { FoodAmount } from '../../domain/portions';
import type { FoodQueryResult } from '../../hooks/foods/useFoodSearch';
import type { FoodShortlists } from '../../hooks/foods/useFoodShortlists';
import { EmptyState } from '../shared/EmptyState';
import { FoodRow } from '../shared/FoodRow';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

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
  const results = partialMatches.length > 0 ? [t('search.partialMatches'), ...partialMatches] : foods;
  const items = hasQuery ? results : shortlists.flatMap((list) => [t(`search.${list.name}`), ...list.foods]);
  const deferredActions = useDeferredValue(actions);

  function renderRow(item: string | FoodRead, index: number): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text key={index} variant="label" color="secondaryText" role="heading" style={styles.heading}>
          {item}
        </Text>
      );
    }
    // A brand or a description tells foods of one name apart.
    const hasDuplicateName = (foods.find((food) => food.name === item.name) ?? item) !== item;
    const detail = hasDuplicateName || isCustomFood(item) ? item.description : undefined;
    return <FoodRow key={index} food={item} amount={getAmount(item)} detail={detail} onPress={onSelect} />;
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
    <ResultScrollView
      query={query}
      rows={items.map(renderRow)}
      header={!hasQuery && actions}
      footer={
        <>
          {items.length === 0 && renderEmptyState()}
          <View style={styles.footer}>
            {search.isSearching && items.length > 0 && <ActivityIndicator color={colors.accent} />}
            {hasQuery && !search.isSearching && deferredActions}
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.gap, paddingBottom: spacing.xs },
  footer: { paddingVertical: spacing.gap },
});
