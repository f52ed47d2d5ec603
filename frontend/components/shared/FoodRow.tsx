import { memo, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodThumbnail } from './FoodThumbnail';
import type { FoodRead, Meal } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { AddedEntriesContext } from '../../context/AddedEntriesContext';
import type { CalendarDate } from '../../domain/dates';
import { type FoodAmount, getDefaultAmount } from '../../domain/portions';
import { useAvoidedAllergenNames } from '../../hooks/foods/useAvoidedAllergenNames';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useLogActions } from '../../hooks/log/useLogActions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

type Props = {
  food: FoodRead;
  date: CalendarDate;
  meal: Meal;
  /** What "+" logs. The default is the food's default portion. */
  amount?: FoodAmount;
  /** Stands between the amount and the kcal: "+268 mg". */
  detail?: string;
  onPress: (food: FoodRead) => void;
};

/** A food or recipe whose "+" logs it at once and becomes a tick. Pressing the tick removes that entry. */
export const FoodRow = memo(function FoodRow({
  food,
  date,
  meal,
  amount,
  detail,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { getName } = useFormatter();
  const { formatAmount, formatKcal } = useAmountFormatter();
  const { logFood, deleteEntry } = useLogActions();
  const allergens = useAvoidedAllergenNames(food);
  const { dietType } = useUser();
  const runWrite = useSingleFlight();
  const addedEntry = use(AddedEntriesContext).find((entry) => entry.foodId === food.id);

  const name = getName(food);
  const rowAmount = amount ?? getDefaultAmount(food);
  const kcalText = formatKcal(food, rowAmount);
  const dietText = dietType === 'vegan' && food.dietType === 'vegetarian' && t('row.notVegan');
  const allergenText = allergens !== '' && t('row.contains', { allergens });

  async function toggleEntry(): Promise<void> {
    if (addedEntry) await deleteEntry(addedEntry);
    else await logFood({ food, date, meal, ...rowAmount });
  }

  return (
    <ListRow
      title={name}
      subtitle={[formatAmount(rowAmount), detail, kcalText, dietText, allergenText]
        .filter(Boolean)
        .join(' · ')}
      leading={<FoodThumbnail thumbnail={food.thumbnail} />}
      trailing={allergens !== '' && <Icon name="warning" size={18} color="high" />}
      onPress={() => onPress(food)}
      action={
        <IconButton
          icon={addedEntry ? 'checkmark' : 'add'}
          variant={addedEntry ? 'primary' : 'tinted'}
          size={32}
          label={t(addedEntry ? 'row.remove' : 'row.add', { name })}
          onPress={() => runWrite(toggleEntry)}
        />
      }
    />
  );
});
