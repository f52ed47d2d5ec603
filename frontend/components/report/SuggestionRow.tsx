import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodSuggestionRead } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { getIntakeAmount } from '../../domain/intake';
import { getMealForHour } from '../../domain/logDays';
import { getNutrient, type NutrientCode, scaleAmounts } from '../../domain/nutrients';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useLogActions } from '../../hooks/log/useLogActions';
import { useUndoableActions } from '../../hooks/log/useUndoableActions';
import { useCurrentHour } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

const NAMED_NUTRIENT_COUNT = 2;

type Props = {
  suggestion: FoodSuggestionRead;
  date: CalendarDate;
  focusCode: NutrientCode | null;
  isDisabled: boolean;
};

export function SuggestionRow({ suggestion, date, focusCode, isDisabled }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { formatNutrient, getName } = useFormatter();
  const { formatAmount } = useAmountFormatter();
  const { logFood } = useLogActions();
  const { announceAddedEntries } = useUndoableActions();
  const runWrite = useSingleFlight();
  const meal = getMealForHour(useCurrentHour());

  const { food, grams, nutrientCodes } = suggestion;
  const amount = { grams, portion: food.portions[0] };

  function formatDetails(): string {
    const amounts = scaleAmounts(food.per100g, grams / 100);
    const kcalText = formatNutrient('kcal', amounts.kcal);
    if (focusCode) {
      const gainText = formatNutrient(focusCode, getIntakeAmount(amounts, focusCode));
      return `${formatAmount(amount)} · +${gainText} · ${kcalText}`;
    }
    const namedCodes = nutrientCodes.slice(0, NAMED_NUTRIENT_COUNT) as NutrientCode[];
    const names = namedCodes.map((code) => getName(getNutrient(code)));
    return `${formatAmount(amount)} · ${kcalText}\n${names.join(' · ')}`;
  }

  async function logSuggestion(): Promise<void> {
    announceAddedEntries([await logFood({ food, date, meal, ...amount })]);
  }

  return (
    <ListRow
      title={getName(food)}
      subtitle={formatDetails()}
      leading={<FoodThumbnail thumbnail={food.thumbnail} />}
      action={
        <IconButton
          icon="add"
          variant="tinted"
          size={32}
          label={t('row.add', { name: getName(food) })}
          isDisabled={isDisabled}
          onPress={() => runWrite(logSuggestion)}
        />
      }
    />
  );
}
