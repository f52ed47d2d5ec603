import { AddFoodScreen } from '../screens/foods/AddFoodScreen';
import { CustomFoodScreen } from '../screens/foods/CustomFoodScreen';
import { MyFoodsScreen } from '../screens/foods/MyFoodsScreen';
import { ScanBarcodeScreen } from '../screens/foods/ScanBarcodeScreen';

export const trackingScreens = {
  AddFood: AddFoodScreen,
  ScanBarcode: ScanBarcodeScreen,
  CustomFood: CustomFoodScreen,
  MyFoods: MyFoodsScreen,
};
