import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { CustomFoodRead, CustomFoodWrite } from '../../api/generated';
import { DietCard } from '../../components/foods/DietCard';
import { MicronutrientsCard } from '../../components/foods/MicronutrientsCard';
import { NutritionLabelCard } from '../../components/foods/NutritionLabelCard';
import { ProductCard } from '../../components/foods/ProductCard';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useCustomFoodForm } from '../../hooks/foods/useCustomFoodForm';
import { useCustomFoodActions } from '../../hooks/foods/useCustomFoods';
import type { EntrySlot } from '../../hooks/log/useLogActions';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { showToast } from '../../services/feedback';

/** A `food` without an id is new. With a `slot`, saving returns to Add food and opens the Portion sheet. */
type Props = StaticScreenProps<{ food: Partial<CustomFoodRead>; slot?: EntrySlot }>;

export function CustomFoodScreen({ route }: Props): ReactNode {
  const { food, slot } = route.params;
  const { t } = useTranslation(['foods', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { saveFood, deleteFood } = useCustomFoodActions();
  const runWrite = useSingleFlight();
  const [foodId] = useState(() => food.id ?? createUuid());
  const { control, submitForm } = useCustomFoodForm(foodId, food);
  const { allowExit } = useDiscardGuard(useFormState({ control }).isDirty);
  const isNew = food.id === undefined;

  async function saveAndExit(request: Required<CustomFoodWrite>): Promise<void> {
    const selectedFood = await saveFood(foodId, request);
    allowExit();
    navigation.dispatch(slot ? StackActions.popTo('AddFood', { ...slot, selectedFood }) : StackActions.pop());
  }

  async function confirmDeletion(): Promise<void> {
    const name = food.name ?? '';
    const isConfirmed = await requestConfirmation({
      title: t('custom.deleteTitle', { name }),
      message: t('custom.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFood({ id: foodId, name });
    showToast(t('custom.deleted'));
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(isNew ? 'custom.create' : 'custom.editTitle')}
      headerAction={
        !isNew && (
          <IconButton
            icon="trash-outline"
            color="dangerText"
            label={t('custom.delete')}
            onPress={() => runWrite(confirmDeletion)}
          />
        )
      }
      footer={<Button label={t('custom.save')} onPress={() => runWrite(() => submitForm(saveAndExit))} />}
    >
      <ProductCard control={control} />
      <NutritionLabelCard control={control} />
      <MicronutrientsCard control={control} />
      <DietCard control={control} />
    </Screen>
  );
}
