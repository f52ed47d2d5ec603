import xor from 'lodash/xor';

import { useStoredState } from './useStoredState';
import type { EnrolmentRead } from '../../api/generated';
import { getCurrentDay } from '../../domain/plans';
import { buildShoppingList, listUpcomingDays, type ShoppingItem } from '../../domain/shoppingList';
import { playSelectionHaptic } from '../../services/feedback';
import { useToday } from '../shared/useClock';

type ListState = {
  enrolmentId: string;
  chosenDays: number[] | null;
  /** The amount of each food when it was ticked. It is unticked again if the list comes to need more. */
  checkedAmounts: Record<string, number>;
};

export type ShoppingList = {
  days: number[];
  items: ShoppingItem[];
  isChecked: (item: ShoppingItem) => boolean;
  toggleDay: (day: number) => void;
  toggleItem: (item: ShoppingItem) => void;
  uncheckItems: () => void;
};

export function useShoppingList(enrolment: EnrolmentRead): ShoppingList {
  const currentDay = getCurrentDay(enrolment, useToday());
  const initialState: ListState = { enrolmentId: enrolment.id, chosenDays: null, checkedAmounts: {} };
  const [storedState, updateStoredState] = useStoredState('shoppingList', initialState);

  /** A list starts again for another plan, and once all of its days have passed. */
  function discardIfOutdated(state: ListState): ListState {
    const isPast = state.chosenDays?.length && state.chosenDays.every((day) => day < currentDay);
    return state.enrolmentId !== enrolment.id || isPast ? initialState : state;
  }

  const { chosenDays, checkedAmounts } = discardIfOutdated(storedState);
  const days = chosenDays ?? listUpcomingDays(currentDay, enrolment.plan.days);

  function isChecked(item: ShoppingItem): boolean {
    return checkedAmounts[item.key] >= item.amount;
  }

  function toggleItem(item: ShoppingItem): void {
    playSelectionHaptic();
    const change = { [item.key]: isChecked(item) ? 0 : item.amount };
    updateStoredState((state) => ({
      ...initialState,
      chosenDays: days,
      checkedAmounts: { ...discardIfOutdated(state).checkedAmounts, ...change },
    }));
  }

  return {
    days,
    items: buildShoppingList(enrolment, days),
    isChecked,
    toggleItem,
    toggleDay: (day) =>
      updateStoredState(() => ({ ...initialState, checkedAmounts, chosenDays: xor(days, [day]) })),
    uncheckItems: () => updateStoredState(() => ({ ...initialState, chosenDays })),
  };
}
