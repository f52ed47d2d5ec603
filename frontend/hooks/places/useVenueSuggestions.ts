import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useVenueMutation, VENUES_KEY } from './useVenues';
import {
  countVenueSuggestions,
  dismissVenueSuggestion,
  listVenueSuggestions,
  reportVenueClosure,
  suggestVenue,
  type VenueSuggestionCreate,
  type VenueSuggestionRead,
} from '../../api/generated';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

export function useVenueSuggestionsQuery(): PagedQuery<VenueSuggestionRead> {
  return usePagedQuery([...VENUES_KEY, 'suggestions'], (cursor) =>
    listVenueSuggestions({ query: { cursor } }),
  );
}

export function useVenueSuggestionCountQuery(): UseQueryResult<number> {
  return useQuery({
    queryKey: [...VENUES_KEY, 'suggestionCount'],
    queryFn: async () => (await countVenueSuggestions()).data.count,
  });
}

export function useSuggestVenueMutation(): UseMutationResult<void, Error, VenueSuggestionCreate> {
  return useVenueMutation((body: VenueSuggestionCreate) => suggestVenue({ body }));
}

export function useReportClosureMutation(venueId: string): UseMutationResult<void, Error, string> {
  return useVenueMutation((note: string) =>
    reportVenueClosure({ path: { venue_id: venueId }, body: { note } }),
  );
}

export function useDismissSuggestionMutation(suggestionId: string): UseMutationResult<void, Error, void> {
  return useVenueMutation(() => dismissVenueSuggestion({ path: { suggestion_id: suggestionId } }));
}
