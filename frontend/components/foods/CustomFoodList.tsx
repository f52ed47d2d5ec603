import { useNavigation } from '@react-navigation/native';
import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CustomFoodRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { getDefaultAmount } from '../../domain/portions';
import { useCustomFoods } from '../../hooks/foods/useCustomFoods';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';
import { EmptyState } from '../shared/EmptyState';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { QueryState } from '../shared/QueryState';
import { ListRow } from '../ui/ListRow';
import { RecyclingList } from '../ui/RecyclingList';

function CustomFoodRow({ food }: { food: CustomFoodRead }): ReactNode {
  const navigation = useNavigation();
  const { formatAmount, formatKcal } = useAmountFormatter();
  const amount = getDefaultAmount(food);
  return (
    <ListRow
      title={food.name}
      subtitle={[food.description, formatAmount(amount), formatKcal(food, amount)]
        .filter(Boolean)
        .join(' · ')}
      leading={<FoodThumbnail thumbnail={food.thumbnail} />}
      onPress={() => navigation.navigate('CustomFood', { food })}
    />
  );
}

export function CustomFoodList({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation('foods');
  const { items, query } = useCustomFoods();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <RecyclingList
      data={sortBy(items, (food) => deburr(food.name).toLowerCase())}
      keyExtractor={(food) => food.id}
      renderItem={({ item }) => <CustomFoodRow food={item} />}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration="label"
              title={t('custom.emptyTitle')}
              message={t('custom.emptyMessage')}
              action={{ label: t('custom.create'), onPress: onCreate }}
            />
          )}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
