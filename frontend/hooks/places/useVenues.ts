import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  approveVenueSuggestion,
  createVenue,
  getVenue,
  getVenueMarkers,
  listClosedVenues,
  listVenues,
  setVenueClosed,
  updateVenue,
  type VenueDetail,
  type VenueMarkers,
  type VenueSort,
  type VenueSummary,
  type VenueWrite,
} from '../../api/generated';
import { isLoadableRegion, type MapRegion } from '../../domain/positions';
import { getAreaParameters, type SearchArea } from '../../domain/searchArea';
import type { VenueFilters } from '../../domain/venues';
import { playSaveHaptic } from '../../services/feedback';
import { CITIES_KEY } from '../cities/useCities';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

export const VENUES_KEY = ['venues'];
const OPEN_STATUS_REFRESH_INTERVAL_MS = 60_000;

export function useVenueListQuery(
  area: SearchArea,
  filters: VenueFilters,
  sort: VenueSort,
): PagedQuery<VenueSummary> {
  const query = { ...getAreaParameters(area), ...filters, sort };
  return usePagedQuery([...VENUES_KEY, 'list', query], (cursor) =>
    listVenues({ query: { ...query, cursor } }),
  );
}

export function useVenueMarkersQuery(region: MapRegion, filters: VenueFilters): UseQueryResult<VenueMarkers> {
  const query = { ...region, ...filters };
  return useQuery({
    queryKey: [...VENUES_KEY, 'markers', query],
    queryFn: async ({ signal }) => (await getVenueMarkers({ query, signal })).data,
    enabled: isLoadableRegion(region),
    placeholderData: keepPreviousData,
  });
}

export function useVenueQuery(venueId: string): UseQueryResult<VenueDetail> {
  return useQuery({
    queryKey: [...VENUES_KEY, 'detail', venueId],
    queryFn: async () => (await getVenue({ path: { venue_id: venueId } })).data,
    refetchInterval: OPEN_STATUS_REFRESH_INTERVAL_MS,
  });
}

export function useClosedVenuesQuery(): PagedQuery<VenueSummary> {
  return usePagedQuery([...VENUES_KEY, 'closed'], (cursor) => listClosedVenues({ query: { cursor } }));
}

/** A write after which venues, their reviews, the suggestion queue and the cities' counts are reloaded. */
export function useVenueMutation<Result, Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Result }>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    onSuccess: () => {
      playSaveHaptic();
      void queryClient.invalidateQueries({ queryKey: VENUES_KEY });
      void queryClient.invalidateQueries({ queryKey: CITIES_KEY });
    },
  });
}

/** Edits the venue `venueId`, approves the suggestion `suggestionId`, or with neither adds a venue. */
export function useSaveVenueMutation(
  venueId?: string,
  suggestionId?: string,
): UseMutationResult<VenueSummary, Error, VenueWrite> {
  return useVenueMutation((body: VenueWrite) => {
    if (venueId) return updateVenue({ path: { venue_id: venueId }, body });
    if (suggestionId) return approveVenueSuggestion({ path: { suggestion_id: suggestionId }, body });
    return createVenue({ body });
  });
}

export function useSetVenueClosedMutation(venueId: string): UseMutationResult<VenueSummary, Error, boolean> {
  return useVenueMutation((isClosed: boolean) =>
    setVenueClosed({ path: { venue_id: venueId }, body: { isClosed } }),
  );
}
