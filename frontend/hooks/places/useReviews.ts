import type { UseMutationResult } from '@tanstack/react-query';

import { useVenueMutation, VENUES_KEY } from './useVenues';
import {
  deleteReview,
  listReviews,
  type ReviewRead,
  type ReviewWrite,
  saveReview,
} from '../../api/generated';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

export function useReviewsQuery(venueId: string): PagedQuery<ReviewRead> {
  return usePagedQuery([...VENUES_KEY, 'reviews', venueId], (cursor) =>
    listReviews({ path: { venue_id: venueId }, query: { cursor } }),
  );
}

export function useSaveReviewMutation(venueId: string): UseMutationResult<ReviewRead, Error, ReviewWrite> {
  return useVenueMutation((body: ReviewWrite) => saveReview({ path: { venue_id: venueId }, body }));
}

export function useDeleteReviewMutation(venueId: string): UseMutationResult<void, Error, void> {
  return useVenueMutation(() => deleteReview({ path: { venue_id: venueId } }));
}
