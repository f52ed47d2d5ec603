import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IngredientForm } from './IngredientForm';
import { IngredientRow } from './IngredientRow';
import { IngredientsHeading } from './IngredientsHeading';
import { ServingMacros } from './ServingMacros';
import type { IngredientRead } from '../../api/generated';
import { calculateServingNutrition, listIncompleteCodes } from '../../domain/recipeIngredients';
import { useIngredientSelection } from '../../hooks/recipes/useIngredientSelection';
import { MAX_INGREDIENT_COUNT, type RecipeForm } from '../../hooks/recipes/useRecipeForm';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = { control: RecipeForm['control']; error?: string };

export function IngredientFields({ control, error }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { getName } = useFormatter();
  const { value: ingredients, onChange: setIngredients } = useController({
    control,
    name: 'ingredients',
  }).field;
  const { value: servings, onChange: setServings } = useController({ control, name: 'servings' }).field;
  const { newIngredient, openSearch, clearSelection } = useIngredientSelection();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const editedIngredient = pressedIndex === null ? newIngredient : ingredients[pressedIndex];

  function closeSheet(): void {
    setPressedIndex(null);
    clearSelection();
  }

  function replaceIngredient(index: number, replacements: IngredientRead[]): void {
    setIngredients([...ingredients.slice(0, index), ...replacements, ...ingredients.slice(index + 1)]);
  }

  function saveIngredient(ingredient: IngredientRead): void {
    replaceIngredient(pressedIndex ?? ingredients.length, [ingredient]);
    closeSheet();
  }

  return (
    <Card>
      <Column>
        <IngredientsHeading servings={servings} onChange={setServings} />
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={index}
            ingredient={ingredient}
            onPress={() => setPressedIndex(index)}
            action={
              <IconButton
                icon="close"
                variant="muted"
                size={32}
                label={t('editor.removeIngredient', { name: getName(ingredient) })}
                onPress={() => replaceIngredient(index, [])}
              />
            }
          />
        ))}
      </Column>
      <FieldError message={error} />
      {ingredients.length < MAX_INGREDIENT_COUNT && (
        <Button variant="tinted" icon="add" label={t('editor.addIngredient')} onPress={openSearch} />
      )}
      <Text variant="label">{t('nutrition')}</Text>
      <ServingMacros
        amounts={calculateServingNutrition(ingredients, servings)}
        incompleteCodes={listIncompleteCodes(ingredients)}
      />
      {editedIngredient && (
        <Sheet title={getName(editedIngredient)} onClose={closeSheet}>
          <IngredientForm ingredient={editedIngredient} onSubmit={saveIngredient} />
        </Sheet>
      )}
    </Card>
  );
}
