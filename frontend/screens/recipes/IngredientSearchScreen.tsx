import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodRead } from '../../api/generated';
import { IngredientSearch } from '../../components/shared/IngredientSearch';
import { Screen } from '../../components/shared/Screen';

export function IngredientSearchScreen(): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();

  function selectFood(selectedFood: FoodRead): void {
    navigation.dispatch(StackActions.popTo('RecipeEditor', { selectedFood }, { merge: true }));
  }

  return (
    <Screen isPlain title={t('editor.addIngredient')}>
      <IngredientSearch onSelect={selectFood} />
    </Screen>
  );
}
