import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingCard } from '../../components/places/RatingCard';
import { ReviewCard } from '../../components/places/ReviewCard';
import { EmptyState } from '../../components/shared/EmptyState';
import { PagedList } from '../../components/shared/PagedList';
import { Screen } from '../../components/shared/Screen';
import { useReviewsQuery } from '../../hooks/places/useReviews';
import { useVenueQuery } from '../../hooks/places/useVenues';

export function VenueReviewsScreen({ route }: StaticScreenProps<{ venueId: string }>): ReactNode {
  const { t } = useTranslation('places');
  const { data: venue } = useVenueQuery(route.params.venueId);
  const query = useReviewsQuery(route.params.venueId);
  return (
    <Screen title={venue?.name ?? t('reviews.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={venue?.reviewCount ? <RatingCard venue={venue} /> : undefined}
        renderItem={(review) => <ReviewCard review={review} />}
        emptyState={<EmptyState illustration="star" title={t('reviews.empty')} />}
      />
    </Screen>
  );
}
