import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IngredientRows } from './IngredientRow';
import { IngredientsHeading } from './IngredientsHeading';
import type { RecipeRead } from '../../api/generated';
import { scaleIngredients } from '../../domain/recipeIngredients';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { recipe: RecipeRead; servings: number; onChangeServings: (servings: number) => void };

export function IngredientSection({ recipe, servings, onChangeServings }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { formatAllergens } = useRecipeLabels();
  const { allergens } = recipe;
  return (
    <Column gap="sm">
      <Column>
        <IngredientsHeading servings={servings} onChange={onChangeServings} />
        <IngredientRows ingredients={scaleIngredients(recipe, servings)} />
      </Column>
      {allergens?.length !== 0 && (
        <Text variant="caption" color="secondaryText">
          {allergens
            ? t('detail.allergens', { allergens: formatAllergens(allergens) })
            : t('detail.allergensUnknown')}
        </Text>
      )}
    </Column>
  );
}
