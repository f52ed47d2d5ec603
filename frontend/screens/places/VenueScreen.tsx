import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HoursCard } from '../../components/places/HoursCard';
import { OsmCredit } from '../../components/places/OsmCredit';
import { RatingCard } from '../../components/places/RatingCard';
import { RecentReviews } from '../../components/places/RecentReviews';
import { VenueActions } from '../../components/places/VenueActions';
import { VenueHero } from '../../components/places/VenueHero';
import { VenueOverviewCard } from '../../components/places/VenueOverviewCard';
import { HeroScreen } from '../../components/shared/HeroScreen';
import { QueryState } from '../../components/shared/QueryState';
import { Button } from '../../components/ui/Button';
import { useReviewsQuery } from '../../hooks/places/useReviews';
import { useVenueQuery } from '../../hooks/places/useVenues';

export function VenueScreen({ route }: StaticScreenProps<{ venueId: string }>): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const venueQuery = useVenueQuery(route.params.venueId);
  const reviewsQuery = useReviewsQuery(route.params.venueId);
  const venue = venueQuery.data;

  const reviewButton = venue && !venue.isClosed && (
    <Button
      label={venue.ownReview ? t('reviews.edit') : t('reviews.write')}
      onPress={() => navigation.navigate('VenueReviewEditor', { venue })}
    />
  );

  return (
    <HeroScreen
      title={t('venue.title')}
      hero={venue && <VenueHero venue={venue} />}
      footer={reviewButton}
      onRefresh={() => Promise.all([venueQuery.refetch(), reviewsQuery.refetch()])}
    >
      <QueryState query={venueQuery}>
        {(loadedVenue) => (
          <>
            <VenueOverviewCard venue={loadedVenue} />
            {!loadedVenue.isClosed && <HoursCard venue={loadedVenue} />}
            <RatingCard venue={loadedVenue} />
            <RecentReviews venue={loadedVenue} query={reviewsQuery} />
            <VenueActions venue={loadedVenue} />
            <OsmCredit />
          </>
        )}
      </QueryState>
    </HeroScreen>
  );
}
