import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import uniq from 'lodash/uniq';

import { useB12Week } from './useB12Week';
import { type FoodSuggestionRead, type FoodSuggestionRequest, suggestFoods } from '../../api/generated';
import { calculateAllowances, calculateDeficits, listMeasurableCodes } from '../../domain/deficits';
import type { ReportDay } from '../../domain/indicators';
import type { NutrientCode } from '../../domain/nutrients';
import { listDueSupplements } from '../../domain/supplementSchedule';
import { useSupplements } from '../supplements/useSupplements';

/** Describes `day` for one nutrient, or for all if `focusCode` is null. Due doses count as taken. */
export function useFoodSuggestionRequest(
  { date, entries, targets }: ReportDay,
  focusCode: NutrientCode | null,
): FoodSuggestionRequest {
  const isB12Covered = useB12Week(date)?.status === 'coveredBySupplement';
  const dueSupplements = listDueSupplements(useSupplements().items, date, entries);
  const sources = [...entries, ...dueSupplements.map(({ nutrients }) => ({ nutrients, isSupplement: true }))];
  const codes = focusCode ? [focusCode] : listMeasurableCodes(sources, targets);
  const uncoveredCodes = codes.filter((code) => code !== 'b12' || !isB12Covered);

  return {
    deficits: calculateDeficits(sources, targets, uncoveredCodes),
    allowances: calculateAllowances(sources, targets),
    excludedFoodIds: uniq(entries.flatMap((entry) => entry.foodId ?? [])),
  };
}

/** Keeps the last suggestions while a changed request loads, so that the card does not collapse. */
export function useFoodSuggestions(request: FoodSuggestionRequest): UseQueryResult<FoodSuggestionRead[]> {
  return useQuery({
    queryKey: ['foodSuggestions', request],
    queryFn: async () => (await suggestFoods({ body: request })).data,
    placeholderData: keepPreviousData,
    // The result also depends on the profile's diet and allergens, which the key does not hold.
    gcTime: 0,
  });
}
