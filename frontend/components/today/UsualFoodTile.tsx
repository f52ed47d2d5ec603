import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SuggestionTile } from './SuggestionTile';
import type { FoodRead } from '../../api/generated';
import type { FoodAmount } from '../../domain/portions';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { type EntrySlot, useLogActions } from '../../hooks/log/useLogActions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FoodThumbnail } from '../shared/FoodThumbnail';

type Props = EntrySlot & FoodAmount & { food: FoodRead };

export const UsualFoodTile = memo(function UsualFoodTile({
  food,
  date,
  meal,
  grams,
  portion,
}: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { getName } = useFormatter();
  const { formatAmount } = useAmountFormatter();
  const { logFood } = useLogActions();
  const name = getName(food);
  const amountText = formatAmount({ grams, portion });
  return (
    <SuggestionTile
      title={name}
      subtitle={amountText}
      accessibilityLabel={`${t('row.add', { name })}, ${amountText}`}
      leading={<FoodThumbnail thumbnail={food.thumbnail} size={36} />}
      logEntries={async () => [await logFood({ food, date, meal, grams, portion })]}
      style={styles.tile}
    />
  );
});

const styles = StyleSheet.create({
  tile: { maxWidth: 230 },
});
