import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AmountField } from './AmountField';
import { MacroTiles } from './MacroTiles';
import { TargetShareBadges } from './TargetShareBadges';
import type { FoodRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import type { CalendarDate } from '../../domain/dates';
import { scaleAmounts } from '../../domain/nutrients';
import { type FoodAmount, isValidAmount, MAX_GRAMS } from '../../domain/portions';
import { useAmountInput } from '../../hooks/log/useAmountInput';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

type Props = PropsWithChildren<{
  food: Pick<FoodRead, 'per100g' | 'portions'>;
  initialAmount: FoodAmount;
  date: CalendarDate;
  submitLabel: string;
  onSubmit: (amount: FoodAmount) => Promise<void>;
}>;

/** An amount of `food` with its live nutrients. `children` stand beside the submit button. */
export function PortionForm({
  food,
  initialAmount,
  date,
  submitLabel,
  onSubmit,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('foods');
  const { formatNumber } = useFormatter();
  const { isSubscriber } = useUser();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const runWrite = useSingleFlight();
  const input = useAmountInput(initialAmount);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isValid = isValidAmount(input.amount);
  const amounts = isValid ? scaleAmounts(food.per100g, input.amount.grams / 100) : {};
  // "0" and "1/" are on the way to a valid amount, so they are errors only after a submit.
  const hasError = input.amount.grams > MAX_GRAMS || (isSubmitted && !isValid);

  function submitAmount(): void {
    setIsSubmitted(true);
    if (isValid) runWrite(() => onSubmit(input.amount));
  }

  return (
    <>
      <AmountField
        input={input}
        portions={food.portions}
        error={hasError ? t('portion.invalidAmount', { max: formatNumber(MAX_GRAMS) }) : undefined}
        onSubmit={submitAmount}
      />
      <MacroTiles amounts={amounts} />
      {isSubscriber && !isKeyboardVisible && <TargetShareBadges amounts={amounts} date={date} />}
      <Row gap="sm">
        {children}
        <Column isFlexible>
          <Button label={submitLabel} onPress={submitAmount} />
        </Column>
      </Row>
    </>
  );
}
