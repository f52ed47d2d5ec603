import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stars } from './Stars';
import { VenuePicture } from './VenuePicture';
import type { VenueDetail } from '../../api/generated';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function VenueHero({ venue }: { venue: VenueDetail }): ReactNode {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatter();
  const { formatDescription } = useVenueFormatter();
  return (
    <Row gap="page">
      <Column isFlexible gap="xs">
        <Text variant="title" color="onPrimary" role="heading" selectable>
          {venue.name}
        </Text>
        {venue.alternateName !== '' && (
          <Text variant="strong" color="onPrimary">
            {venue.alternateName}
          </Text>
        )}
        <Text variant="caption" color="onPrimaryMuted">
          {formatDescription(venue)}
        </Text>
        {venue.reviewCount > 0 && (
          <Row isWrapping gap="sm">
            <Stars rating={venue.ratingAvg} />
            <Text variant="label" color="onPrimary">
              {formatNumber(venue.ratingAvg, 1)} · {t('reviews.count', { count: venue.reviewCount })}
            </Text>
          </Row>
        )}
      </Column>
      <VenuePicture venue={venue} size={84} />
    </Row>
  );
}
