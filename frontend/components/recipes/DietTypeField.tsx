import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findDietConflict } from '../../domain/recipeIngredients';
import type { RecipeForm } from '../../hooks/recipes/useRecipeForm';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { ChipSurface } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

const DIET_TYPES = ['vegan', 'vegetarian'] as const;

/** Offers the diet types that the ingredients allow, and names an ingredient that prevents the others. */
export function DietTypeField({ control }: { control: RecipeForm['control'] }): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const { getName } = useFormatter();
  const { value, onChange } = useController({ control, name: 'dietType' }).field;
  const ingredients = useWatch({ control, name: 'ingredients' });
  const conflicts = {
    vegan: findDietConflict(ingredients, 'vegan'),
    vegetarian: findDietConflict(ingredients, 'vegetarian'),
  };
  const selectedDietType = conflicts.vegan ? 'vegetarian' : value;

  return (
    <Card title={t('editor.dietType')}>
      <Row gap="sm" role="radiogroup">
        {DIET_TYPES.map((dietType) => {
          const isAllowed = conflicts[dietType] === undefined;
          const isSelected = isAllowed && dietType === selectedDietType;
          return (
            <Touchable
              key={dietType}
              role="radio"
              aria-checked={isSelected}
              disabled={!isAllowed}
              onPress={() => onChange(dietType)}
            >
              <ChipSurface label={t(`common:dietTypes.${dietType}`)} isSelected={isSelected} />
            </Touchable>
          );
        })}
      </Row>
      {conflicts.vegetarian ? (
        <Notice tone="warning" message={t('editor.notVegetarian', { name: getName(conflicts.vegetarian) })} />
      ) : (
        conflicts.vegan && <Notice message={t('editor.notVegan', { name: getName(conflicts.vegan) })} />
      )}
    </Card>
  );
}
