import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type FoodRead, listSimilarFoods, searchFoods } from '../../api/generated';
import { useIsOnline } from '../../context/connectivity';
import { useDebouncedValue } from '../shared/useDebouncedValue';

const RESULT_LIMIT = 40;
const SLOW_RESPONSE_MS = 2_500;

type FoodResults = {
  foods: FoodRead[];
  /** The foods that match all but one word, if `foods` is empty. */
  similarFoods: FoodRead[];
};

const NO_RESULTS: FoodResults = { foods: [], similarFoods: [] };

export type FoodSearch = FoodResults & {
  /** True while the server can still add results. */
  isSearching: boolean;
  /** True without a connection, and while the server is slow or failing. */
  isOffline: boolean;
};

async function requestResults(query: string, signal: AbortSignal): Promise<FoodResults> {
  const options = { query: { q: query, limit: RESULT_LIMIT }, signal };
  const foods = (await searchFoods(options)).data;
  return { foods, similarFoods: foods.length > 0 ? [] : (await listSimilarFoods(options)).data };
}

export function useServerFoodSearch(query: string): FoodSearch {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query);
  // This outlasts one request, so that the offline notice does not blink while the member types.
  const [isUnresponsive, setIsUnresponsive] = useState(false);

  function fetchFoods(signal: AbortSignal): Promise<FoodResults> {
    const timer = setTimeout(() => setIsUnresponsive(true), SLOW_RESPONSE_MS);
    return requestResults(debouncedQuery, signal)
      .then((results) => {
        setIsUnresponsive(false);
        return results;
      })
      .catch((error: unknown) => {
        if (!signal.aborted) setIsUnresponsive(true);
        throw error;
      })
      .finally(() => clearTimeout(timer));
  }

  const { data: debouncedResults } = useQuery({
    queryKey: ['foodSearch', debouncedQuery],
    queryFn: ({ signal }) => fetchFoods(signal),
    enabled: debouncedQuery !== '',
  });

  const results = query === debouncedQuery ? debouncedResults : undefined;
  const isUnanswered = query !== '' && results === undefined;
  const isOffline = !isOnline || (isUnanswered && isUnresponsive);
  return { ...(results ?? NO_RESULTS), isSearching: isUnanswered && !isOffline, isOffline };
}
