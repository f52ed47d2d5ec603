import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from './ReviewCard';
import type { ReviewRead, VenueDetail } from '../../api/generated';
import type { PagedQuery } from '../../hooks/shared/usePagedQuery';
import { QueryState } from '../shared/QueryState';
import { Button } from '../ui/Button';
import { ListSkeleton } from '../ui/Skeleton';

const PREVIEW_COUNT = 3;

type Props = { venue: VenueDetail; query: PagedQuery<ReviewRead> };

/** The member's own review, then the newest of the others. */
export function RecentReviews({ venue, query }: Props): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const otherReviews = query.data?.filter(({ id }) => id !== venue.ownReview?.id) ?? [];

  return (
    <>
      {venue.ownReview && <ReviewCard review={venue.ownReview} />}
      <QueryState query={query} skeleton={venue.reviewCount > 0 && <ListSkeleton rowCount={2} />}>
        {() =>
          otherReviews.slice(0, PREVIEW_COUNT).map((review) => <ReviewCard key={review.id} review={review} />)
        }
      </QueryState>
      {otherReviews.length > PREVIEW_COUNT && (
        <Button
          variant="tinted"
          label={t('reviews.seeAll')}
          onPress={() => navigation.navigate('VenueReviews', { venueId: venue.id })}
        />
      )}
    </>
  );
}
