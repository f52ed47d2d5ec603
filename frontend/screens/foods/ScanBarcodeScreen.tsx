import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarcodeForm } from '../../components/foods/BarcodeForm';
import { Viewfinder } from '../../components/foods/Viewfinder';
import { Screen } from '../../components/shared/Screen';
import { ListSkeleton } from '../../components/ui/Skeleton';
import { useCustomFoods } from '../../hooks/foods/useCustomFoods';
import type { EntrySlot } from '../../hooks/log/useLogActions';
import { playSelectionHaptic } from '../../services/feedback';

type Props = StaticScreenProps<EntrySlot>;

export function ScanBarcodeScreen({ route: { params: slot } }: Props): ReactNode {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const customFoods = useCustomFoods();

  function openBarcode(barcode: string): void {
    // The camera reports the code again while this screen closes.
    if (!navigation.isFocused()) return;
    playSelectionHaptic();
    const selectedFood = customFoods.items.findLast((food) => food.barcode === barcode);
    navigation.dispatch(
      selectedFood
        ? StackActions.popTo('AddFood', { ...slot, selectedFood })
        : StackActions.replace('CustomFood', { food: { barcode }, slot }),
    );
  }

  return (
    <Screen isPlain title={t('barcode.title')}>
      {customFoods.query.isLoading ? (
        <ListSkeleton />
      ) : (
        <>
          <Viewfinder onBarcode={openBarcode} />
          <BarcodeForm onBarcode={openBarcode} />
        </>
      )}
    </Screen>
  );
}
