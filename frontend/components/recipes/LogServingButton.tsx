import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeRead } from '../../api/generated';
import { getMealForHour } from '../../domain/logDays';
import { usePlannedServing } from '../../hooks/plans/usePlannedServing';
import { useCurrentHour, useToday } from '../../hooks/shared/useClock';
import { PortionSheet } from '../shared/PortionSheet';
import { Button } from '../ui/Button';

export function LogServingButton({ recipe }: { recipe: RecipeRead }): ReactNode {
  const { t } = useTranslation('recipes');
  const today = useToday();
  const hour = useCurrentHour();
  const plannedServing = usePlannedServing(recipe.id, today);
  const defaultMeal = recipe.mealType === 'snack' ? 'snack' : getMealForHour(hour);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('detail.log')}
        isDisabled={recipe.ingredients.length === 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PortionSheet
          food={recipe.food}
          date={today}
          meal={plannedServing?.meal ?? defaultMeal}
          preferredAmount={plannedServing?.amount}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
