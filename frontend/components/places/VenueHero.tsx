import type { ReactNode } from 'react';

import { VenuePicture } from './VenuePicture';
import type { VenueDetail } from '../../api/generated';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function VenueHero({ venue }: { venue: VenueDetail }): ReactNode {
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
      </Column>
      <VenuePicture venue={venue} size={84} />
    </Row>
  );
}
