import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type FoodRead, searchFoods } from '../../api/generated';
import { useIsOnline } from '../../context/connectivity';
import { useDebouncedValue } from '../shared/useDebouncedValue';

const RESULT_LIMIT = 40;
const SLOW_RESPONSE_MS = 2_500;

export type FoodSearch = {
  foods: FoodRead[];
  /** True while the server can still add results. */
  isSearching: boolean;
  /** True without a connection, and while the server is slow or failing. */
  isOffline: boolean;
};

export function useServerFoodSearch(query: string): FoodSearch {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query);
  // This outlasts one request, so that the offline notice does not blink while the member types.
  const [isUnresponsive, setIsUnresponsive] = useState(false);

  function fetchFoods(signal: AbortSignal): Promise<FoodRead[]> {
    const timer = setTimeout(() => setIsUnresponsive(true), SLOW_RESPONSE_MS);
    return searchFoods({ query: { q: debouncedQuery, limit: RESULT_LIMIT }, signal })
      .then((response) => {
        setIsUnresponsive(false);
        return response.data;
      })
      .catch((error: unknown) => {
        if (!signal.aborted) setIsUnresponsive(true);
        throw error;
      })
      .finally(() => clearTimeout(timer));
  }

  const { data: debouncedFoods } = useQuery({
    queryKey: ['foodSearch', debouncedQuery],
    queryFn: ({ signal }) => fetchFoods(signal),
    enabled: debouncedQuery !== '',
  });

  const foods = query === debouncedQuery ? debouncedFoods : undefined;
  const isUnanswered = query !== '' && foods === undefined;
  const isOffline = !isOnline || (isUnanswered && isUnresponsive);
  return { foods: foods ?? [], isSearching: isUnanswered && !isOffline, isOffline };
}
