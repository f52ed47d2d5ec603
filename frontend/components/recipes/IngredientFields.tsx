import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IngredientForm } from './IngredientForm';
import { IngredientRow } from './IngredientRow';
import { IngredientSearch } from './IngredientSearch';
import { IngredientsHeading } from './IngredientsHeading';
import type { FoodRead, IngredientRead } from '../../api/generated';
import { getDefaultAmount } from '../../domain/portions';
import { calculateServingNutrition } from '../../domain/recipeIngredients';
import { MAX_INGREDIENT_COUNT, type RecipeForm } from '../../hooks/recipes/useRecipeForm';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { MacroTiles } from '../shared/MacroTiles';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

type Props = { control: RecipeForm['control']; error?: string };
/** An `index` past the end of the list stands for a new ingredient. */
type IngredientEdit = { index: number; ingredient: IngredientRead };

export function IngredientFields({ control, error }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { getName } = useFormatter();
  const { value: ingredients, onChange: setIngredients } = useController({
    control,
    name: 'ingredients',
  }).field;
  const { value: servings, onChange: setServings } = useController({ control, name: 'servings' }).field;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [edit, setEdit] = useState<IngredientEdit | null>(null);

  function selectFood(food: FoodRead): void {
    const ingredient = { ...food, foodId: food.id, grams: getDefaultAmount(food).grams, note: null };
    setIsSearchOpen(false);
    setEdit({ index: ingredients.length, ingredient });
  }

  function replaceIngredient(index: number, replacements: IngredientRead[]): void {
    setIngredients([...ingredients.slice(0, index), ...replacements, ...ingredients.slice(index + 1)]);
    setEdit(null);
  }

  return (
    <Card>
      <Column>
        <IngredientsHeading servings={servings} onChange={setServings} />
        {ingredients.map((ingredient, index) => (
          <IngredientRow
            key={index}
            ingredient={ingredient}
            onPress={() => setEdit({ index, ingredient })}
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
        <Button
          variant="tinted"
          icon="add"
          label={t('editor.addIngredient')}
          onPress={() => setIsSearchOpen(true)}
        />
      )}
      <Text variant="label">{t('nutrition')}</Text>
      <MacroTiles amounts={calculateServingNutrition(ingredients, servings)} />
      {isSearchOpen && (
        <Sheet title={t('editor.addIngredient')} onClose={() => setIsSearchOpen(false)}>
          <IngredientSearch onSelect={selectFood} />
        </Sheet>
      )}
      {edit && (
        <Sheet title={getName(edit.ingredient)} onClose={() => setEdit(null)}>
          <IngredientForm
            ingredient={edit.ingredient}
            onSubmit={(ingredient) => replaceIngredient(edit.index, [ingredient])}
          />
        </Sheet>
      )}
    </Card>
  );
}
