import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type CityRead, getMemberCity, searchCities, setMemberCity } from '../../api/generated';
import { essentialQueryOptions } from '../../storage/queryStorage';

export const CITIES_KEY = ['cities'];
const MEMBER_CITY_KEY = ['memberCity'];

export function useCitySearchQuery(searchText: string): UseQueryResult<CityRead[]> {
  return useQuery({
    queryKey: [...CITIES_KEY, searchText],
    queryFn: async () => (await searchCities({ query: { q: searchText } })).data,
    placeholderData: keepPreviousData,
  });
}

/** The city of the member's profile, or null if they have none. It is available offline. */
export function useMemberCityQuery(): UseQueryResult<CityRead | null> {
  return useQuery({
    queryKey: MEMBER_CITY_KEY,
    queryFn: async () => (await getMemberCity()).data.city,
    ...essentialQueryOptions,
  });
}

export function useSetMemberCityMutation(): UseMutationResult<CityRead | null, Error, number | null> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (cityId) => (await setMemberCity({ body: { cityId } })).data.city,
    onSuccess: (city) => queryClient.setQueryData(MEMBER_CITY_KEY, city),
  });
}
