import { useTranslation } from 'react-i18next';

import type { FoodRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';

/** Returns the member's allergens that `food` contains, as "soy, gluten". The text is empty if there are none. */
export function useAvoidedAllergenNames(food: Pick<FoodRead, 'allergens'>): string {
  const { t } = useTranslation();
  const { allergens } = useUser();
  return allergens
    .filter((allergen) => food.allergens?.includes(allergen))
    .map((allergen) => t(`allergens.${allergen}`).toLowerCase())
    .join(', ');
}
