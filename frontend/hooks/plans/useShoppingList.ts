import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import xor from 'lodash/xor';

import { useStoredState } from './useStoredState';
import type { EnrolmentRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { getCurrentDay } from '../../domain/plans';
import {
  buildShoppingList,
  calculatePurchase,
  listUpcomingDays,
  type ShoppingItem,
} from '../../domain/shoppingList';
import { playSelectionHaptic } from '../../services/feedback';
import { useToday } from '../shared/useClock';

type ListState = {
  enrolmentId: string;
  chosenDays: number[] | null;
  /** Each food's weight for all chosen days, past ones too, when it was ticked. Needing more unticks it. */
  checkedGrams: Record<string, number>;
};

export type ShoppingList = {
  days: number[];
  items: ShoppingItem[];
  isChecked: (item: ShoppingItem) => boolean;
  toggleDay: (day: number) => void;
  setChecked: (items: ShoppingItem[], areChecked: boolean) => void;
  uncheckItems: () => void;
};

export function useShoppingList(enrolment: EnrolmentRead): ShoppingList {
  const { unitSystem } = useUser();
  const currentDay = getCurrentDay(enrolment, useToday());
  const initialState: ListState = { enrolmentId: enrolment.id, chosenDays: null, checkedGrams: {} };
  const [storedState, updateStoredState] = useStoredState('shoppingList', initialState);

  /** A list starts again for another plan, and once all of its days have passed. */
  function discardIfOutdated(state: ListState): ListState {
    const isPast = state.chosenDays?.length && state.chosenDays.every((day) => day < currentDay);
    return state.enrolmentId !== enrolment.id || isPast ? initialState : state;
  }

  const { chosenDays, checkedGrams } = discardIfOutdated(storedState);
  const days = chosenDays ?? listUpcomingDays(currentDay, enrolment.plan.days);
  const [pastDays, remainingDays] = partition(days, (day) => day < currentDay);
  const usedItems = keyBy(buildShoppingList(enrolment, pastDays), 'key');

  function getTotalGrams(item: ShoppingItem): number {
    return item.grams + (usedItems[item.key]?.grams ?? 0);
  }

  function isChecked(item: ShoppingItem): boolean {
    const grams = checkedGrams[item.key];
    if (!grams) return false;
    const checkedAmount = calculatePurchase({ ...item, grams }, unitSystem).amount;
    return checkedAmount >= calculatePurchase({ ...item, grams: getTotalGrams(item) }, unitSystem).amount;
  }

  function setChecked(items: ShoppingItem[], areChecked: boolean): void {
    playSelectionHaptic();
    const change = Object.fromEntries(items.map((item) => [item.key, areChecked ? getTotalGrams(item) : 0]));
    updateStoredState((state) => ({
      ...initialState,
      chosenDays: days,
      checkedGrams: { ...discardIfOutdated(state).checkedGrams, ...change },
    }));
  }

  return {
    days: remainingDays,
    items: buildShoppingList(enrolment, remainingDays),
    isChecked,
    setChecked,
    toggleDay: (day) =>
      updateStoredState(() => ({ ...initialState, checkedGrams, chosenDays: xor(days, [day]) })),
    uncheckItems: () => updateStoredState(() => ({ ...initialState, chosenDays })),
  };
}
