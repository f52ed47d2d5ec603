import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodThumbnail } from './FoodThumbnail';
import type { FoodRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { AddedEntriesContext } from '../../context/AddedEntriesContext';
import { useRequiredContext } from '../../context/useRequiredContext';
import { type FoodAmount, getDefaultAmount } from '../../domain/portions';
import { useAvoidedAllergenNames } from '../../hooks/foods/useAvoidedAllergenNames';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

function AddButton({ food, amount }: { food: FoodRead; amount: FoodAmount }): ReactNode {
  const { t } = useTranslation('foods');
  const { getName } = useFormatter();
  const runWrite = useSingleFlight();
  const { entries, addFood, removeEntry } = useRequiredContext(AddedEntriesContext, 'AddedEntriesContext');
  const addedEntry = entries.find((entry) => entry.foodId === food.id);
  return (
    <IconButton
      icon={addedEntry ? 'checkmark' : 'add'}
      variant={addedEntry ? 'primary' : 'tinted'}
      size={32}
      label={t(addedEntry ? 'row.remove' : 'row.add', { name: getName(food) })}
      onPress={() => runWrite(() => (addedEntry ? removeEntry(addedEntry) : addFood(food, amount)))}
    />
  );
}

type Props = {
  food: FoodRead;
  /** What "+" logs. The default is the food's default portion. */
  amount?: FoodAmount;
  /** Stands between the amount and the kcal: "+268 mg". */
  detail?: string;
  onPress: (food: FoodRead) => void;
};

/** A food or recipe whose "+" logs it at once and becomes a tick. Pressing the tick removes that entry. */
export const FoodRow = memo(function FoodRow({ food, amount, detail, onPress }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { getName } = useFormatter();
  const { formatAmount, formatKcal } = useAmountFormatter();
  const allergens = useAvoidedAllergenNames(food);
  const { dietType } = useUser();

  const rowAmount = amount ?? getDefaultAmount(food);
  const kcalText = formatKcal(food, rowAmount);
  const dietText = dietType === 'vegan' && food.dietType === 'vegetarian' && t('row.notVegan');
  const allergenText = allergens !== '' && t('row.contains', { allergens });

  return (
    <ListRow
      title={getName(food)}
      subtitle={[formatAmount(rowAmount), detail, kcalText, dietText, allergenText]
        .filter(Boolean)
        .join(' · ')}
      leading={<FoodThumbnail thumbnail={food.thumbnail} />}
      trailing={allergens !== '' && <Icon name="warning" size={18} color="high" />}
      onPress={() => onPress(food)}
      action={<AddButton food={food} amount={rowAmount} />}
    />
  );
});
