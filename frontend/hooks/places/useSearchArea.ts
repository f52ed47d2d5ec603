import { useState } from 'react';

import { useLocationQuery, useLocationRequestMutation } from './useLocation';
import type { CityRead } from '../../api/generated';
import { createCityArea, type SearchArea } from '../../domain/searchArea';
import { useMemberCityQuery, useSetMemberCityMutation } from '../cities/useCities';

export type SearchAreaState = {
  area: SearchArea | null;
  isLoading: boolean;
  selectCity: (city: CityRead) => void;
  selectOwnLocation: () => void;
};

/** The area is the city that the user chose, else their position, else the city of their profile. */
export function useSearchArea(): SearchAreaState {
  const locationQuery = useLocationQuery({ isEnabled: true });
  const locationRequest = useLocationRequestMutation();
  const memberCityQuery = useMemberCityQuery();
  const memberCityMutation = useSetMemberCityMutation();
  const [chosenCity, setChosenCity] = useState<CityRead | null>(null);
  const position = locationQuery.data?.position;

  function resolveArea(): SearchArea | null {
    if (chosenCity) return createCityArea(chosenCity);
    if (position) return { origin: position };
    return memberCityQuery.data && !locationQuery.isPending ? createCityArea(memberCityQuery.data) : null;
  }

  function selectCity(city: CityRead): void {
    setChosenCity(city);
    // Otherwise the picker would open on every visit.
    if (!position && memberCityQuery.data === null) memberCityMutation.mutate(city.id);
  }

  function selectOwnLocation(): void {
    locationRequest.mutate(undefined, { onSuccess: (result) => result.position && setChosenCity(null) });
  }

  return {
    area: resolveArea(),
    isLoading: locationQuery.isPending || locationRequest.isPending || memberCityQuery.isLoading,
    selectCity,
    selectOwnLocation,
  };
}
