import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { B12Screen } from '../screens/supplements/B12Screen';
import { SupplementEditorScreen } from '../screens/supplements/SupplementEditorScreen';
import { SupplementsScreen } from '../screens/supplements/SupplementsScreen';

export const supplementScreens = {
  B12: B12Screen,
  Supplements: SupplementsScreen,
  SupplementEditor: SupplementEditorScreen,
  Reminders: RemindersScreen,
};
