import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IngredientRead } from '../../api/generated';
import { MAX_GRAMS } from '../../domain/portions';
import { useAmountInput } from '../../hooks/log/useAmountInput';
import { MAX_NOTE_LENGTH, MIN_INGREDIENT_GRAMS } from '../../hooks/recipes/useRecipeForm';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { AmountField } from '../shared/AmountField';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

type Props = { ingredient: IngredientRead; onSubmit: (ingredient: IngredientRead) => void };

/** The amount and preparation note of one ingredient. */
export function IngredientForm({ ingredient, onSubmit }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'foods', 'common']);
  const { formatNumber } = useFormatter();
  const input = useAmountInput({ grams: ingredient.grams, portion: null });
  const [note, setNote] = useState(ingredient.note ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { grams } = input.amount;
  const isValid = grams >= MIN_INGREDIENT_GRAMS && grams <= MAX_GRAMS;

  function submitIngredient(): void {
    setIsSubmitted(true);
    if (isValid) onSubmit({ ...ingredient, grams, note: note.trim() || null });
  }

  return (
    <>
      <AmountField
        input={input}
        portions={ingredient.portions}
        error={
          isSubmitted && !isValid
            ? t('foods:portion.invalidAmount', { max: formatNumber(MAX_GRAMS) })
            : undefined
        }
        onSubmit={submitIngredient}
      />
      <TextField
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={submitIngredient}
      />
      <Button label={t('common:done')} onPress={submitIngredient} />
    </>
  );
}
