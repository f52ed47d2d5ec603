import { type CustomFoodRead, type CustomFoodWrite, listCustomFoods } from '../../api/generated';
import { CUSTOM_FOOD_FIELDS } from '../../domain/foods';
import { playSaveHaptic } from '../../services/feedback';
import { type SyncedList, useEnqueueWrite, useSyncedList } from '../shared/useWriteQueue';

const LIST_NAME = 'customFoods';

export function useCustomFoods(): SyncedList<CustomFoodRead> {
  return useSyncedList(LIST_NAME, async () => (await listCustomFoods()).data);
}

type CustomFoodActions = {
  saveFood: (foodId: string, body: Required<CustomFoodWrite>) => Promise<CustomFoodRead>;
  deleteFood: (food: Pick<CustomFoodRead, 'id' | 'name'>) => Promise<void>;
};

export function useCustomFoodActions(): CustomFoodActions {
  const enqueueWrite = useEnqueueWrite();
  return {
    saveFood: async (foodId, body) => {
      const food = { ...CUSTOM_FOOD_FIELDS, ...body, id: foodId };
      await enqueueWrite({
        call: { operation: 'saveCustomFood', options: { path: { food_id: foodId }, body } },
        change: { listName: LIST_NAME, itemId: foodId, item: food },
        label: body.name,
      });
      playSaveHaptic();
      return food;
    },
    deleteFood: (food) =>
      enqueueWrite({
        call: { operation: 'deleteCustomFood', options: { path: { food_id: food.id } } },
        change: { listName: LIST_NAME, itemId: food.id, item: null },
        label: food.name,
      }),
  };
}
