import round from 'lodash/round';
import { useState } from 'react';

import type { Portion } from '../../api/generated';
import {
  createAmount,
  type FoodAmount,
  getPortionCount,
  isHouseholdMeasure,
  isValidAmount,
  stepPortionCount,
} from '../../domain/portions';
import { useFormatter } from '../shared/useFormatter';

/** A typed count that would weigh more in a newly chosen unit was not meant for that unit. */
const MAX_PLAUSIBLE_GRAMS = 1000;

export type AmountInput = {
  text: string;
  /** `grams` is NaN while `text` is not a number. */
  amount: FoodAmount;
  changeText: (text: string) => void;
  selectPortion: (portion: Portion | null) => void;
  stepCount: (direction: 1 | -1) => void;
};

/** The state of the Portion sheet's number and unit. An untouched `initialAmount` is never rounded. */
export function useAmountInput(initialAmount: FoodAmount): AmountInput {
  const { formatInput, parseInput } = useFormatter();
  const [amount, setAmount] = useState(initialAmount);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [hasSelectedPortion, setHasSelectedPortion] = useState(false);
  const count = round(getPortionCount(amount), 2);

  function replaceAmount(newAmount: FoodAmount): void {
    setAmount(newAmount);
    setTypedText(null);
  }

  function changeText(text: string): void {
    setAmount(createAmount(parseInput(text), amount.portion));
    setTypedText(text);
  }

  function selectPortion(portion: Portion | null): void {
    setHasSelectedPortion(true);
    if (portion?.name === amount.portion?.name) return;
    // Someone who types "2" and then chooses their first unit, tbsp, means 2 tbsp.
    const typedAmount = createAmount(parseInput(typedText ?? ''), portion);
    if (!hasSelectedPortion && typedAmount.grams <= MAX_PLAUSIBLE_GRAMS) {
      setAmount(typedAmount);
    } else if (isHouseholdMeasure(portion) || !isValidAmount(amount)) {
      replaceAmount(createAmount(portion ? 1 : 100, portion));
    } else {
      replaceAmount({ grams: amount.grams, portion });
    }
  }

  return {
    text: typedText ?? formatInput(count),
    amount,
    changeText,
    selectPortion,
    stepCount: (direction) =>
      replaceAmount(
        createAmount(stepPortionCount(count > 0 ? count : 0, amount.portion, direction), amount.portion),
      ),
  };
}
