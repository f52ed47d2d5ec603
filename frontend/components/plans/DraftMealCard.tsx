import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeSearch } from './RecipeSearch';
import type { Meal, RecipeSummary } from '../../api/generated';
import { type DraftMeal, MAX_MEALS_PER_DAY } from '../../domain/planDraft';
import { getDayMeals } from '../../domain/plans';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

const SERVING_RANGE = { min: 0.25, max: 4, step: 0.25 };

type Props = {
  day: number;
  meal: Meal;
  /** All the meals of the plan. */
  meals: DraftMeal[];
  onChange: (meals: DraftMeal[]) => void;
};

export function DraftMealCard({ day, meal, meals, onChange }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { formatNutrient } = useFormatter();
  const { formatServings } = useRecipeLabels();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const dayMeals = getDayMeals(meals, day);
  const addLabel = t('editor.addRecipe', { meal: t(`meals.${meal}`) });

  function addRecipe({ id, title, thumbnailUrl, kcal }: RecipeSummary): void {
    onChange([...meals, { day, meal, recipeId: id, title, thumbnailUrl, servings: 1, kcalPerServing: kcal }]);
    setIsSearchOpen(false);
  }

  return (
    <Card isList>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t(`meals.${meal}`)}
        </Text>
        <IconButton
          icon="add"
          variant="primary"
          size={32}
          label={addLabel}
          isDisabled={dayMeals.length >= MAX_MEALS_PER_DAY}
          onPress={() => setIsSearchOpen(true)}
        />
      </Row>
      {dayMeals
        .filter((item) => item.meal === meal)
        .map((item, index) => (
          <Fragment key={index}>
            <ListRow
              title={item.title}
              leading={<FoodThumbnail thumbnail={item.thumbnailUrl} />}
              action={
                <IconButton
                  icon="close"
                  variant="muted"
                  label={t('editor.remove', { title: item.title })}
                  onPress={() => onChange(meals.filter((other) => other !== item))}
                />
              }
            />
            <Row isWrapping justify="space-between">
              <Text variant="caption" color="secondaryText">
                {formatNutrient('kcal', item.kcalPerServing * item.servings)}
              </Text>
              <Stepper
                {...SERVING_RANGE}
                name={item.title}
                text={formatServings(item.servings)}
                value={item.servings}
                onChange={(servings) =>
                  onChange(meals.map((other) => (other === item ? { ...item, servings } : other)))
                }
              />
            </Row>
          </Fragment>
        ))}
      {isSearchOpen && (
        <Sheet title={addLabel} onClose={() => setIsSearchOpen(false)}>
          <RecipeSearch meal={meal} onSelect={addRecipe} />
        </Sheet>
      )}
    </Card>
  );
}
