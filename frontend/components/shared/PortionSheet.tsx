import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FoodHeading } from './FoodHeading';
import { MealSelect } from './MealSelect';
import { PortionForm } from './PortionForm';
import type { FoodRead, Meal } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';
import { type FoodAmount, getDefaultAmount } from '../../domain/portions';
import { useLogActions } from '../../hooks/log/useLogActions';
import { useUndoableActions } from '../../hooks/log/useUndoableActions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Sheet } from '../ui/Sheet';

type Props = {
  food: FoodRead;
  date: CalendarDate;
  meal: Meal;
  /** Replaces the food's default amount: a typed, planned or usual one. */
  preferredAmount?: FoodAmount;
  /** Called after a save or a dismissal. The parent then unmounts the sheet. */
  onClose: () => void;
  onSaved?: () => void;
};

function PortionSheetContent({
  food,
  date,
  meal: initialMeal,
  preferredAmount,
  onClose,
  onSaved,
}: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { logFood } = useLogActions();
  const { announceAddedEntries } = useUndoableActions();
  const [meal, setMeal] = useState(initialMeal);
  const proposedAmount = preferredAmount ?? getDefaultAmount(food);
  // A food of the bundled table starts in grams, so that a weight can be typed at once.
  const startsInGrams = !preferredAmount && food.externalId !== null;
  const [initialAmount] = useState(startsInGrams ? { ...proposedAmount, portion: null } : proposedAmount);

  async function saveEntry(amount: FoodAmount): Promise<void> {
    const isUntouched = amount === initialAmount;
    const entry = await logFood({ food, date, meal, ...(isUntouched ? proposedAmount : amount) });
    announceAddedEntries([entry]);
    onClose();
    onSaved?.();
  }

  return (
    <>
      <FoodHeading food={food} />
      <PortionForm
        food={food}
        initialAmount={initialAmount}
        date={date}
        submitLabel={t(`addTo.${meal}`)}
        onSubmit={saveEntry}
      >
        <MealSelect value={meal} onChange={setMeal} />
      </PortionForm>
    </>
  );
}

/** Asks for an amount of a food or recipe and logs it. */
export function PortionSheet(props: Props): ReactNode {
  const { getName } = useFormatter();
  return (
    <Sheet isTitleHidden title={getName(props.food)} onClose={props.onClose}>
      <PortionSheetContent {...props} />
    </Sheet>
  );
}
