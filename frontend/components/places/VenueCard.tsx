import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DietBadge } from './DietBadge';
import { VenuePicture } from './VenuePicture';
import type { VenueSummary } from '../../api/generated';
import { shadows, spacing } from '../../constants/theme';
import type { Position } from '../../domain/positions';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function CompactRating({ venue }: { venue: VenueSummary }): ReactNode {
  const { t } = useTranslation('places');
  const { formatNumber } = useFormatter();
  const rating = formatNumber(venue.ratingAvg, 1);
  const label = `${t('reviews.rating', { rating })}, ${t('reviews.count', { count: venue.reviewCount })}`;
  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      <Icon name="star" size={13} color="low" />
      <Text variant="label">{rating}</Text>
      <Text variant="caption" color="secondaryText">
        ({formatNumber(venue.reviewCount)})
      </Text>
    </Row>
  );
}

type Props = { venue: VenueSummary; origin?: Position; isFloating?: boolean };

export function VenueCard({ venue, origin, isFloating }: Props): ReactNode {
  const navigation = useNavigation();
  const { formatDescription, formatDistance, formatOpenStatus } = useVenueFormatter();
  const { openStatus } = venue;

  return (
    <Touchable onPress={() => navigation.navigate('Venue', { venueId: venue.id })}>
      <Card style={[styles.card, isFloating && styles.floating]}>
        <VenuePicture venue={venue} />
        <Column isFlexible style={styles.details}>
          <Text variant="button" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {[venue.alternateName, formatDescription(venue)].filter(Boolean).join(' · ')}
          </Text>
          {openStatus && (
            <Text variant="caption" color={openStatus.isOpen ? 'link' : 'secondaryText'}>
              {formatOpenStatus(openStatus)}
            </Text>
          )}
          <Row isWrapping gap="sm" style={styles.facts}>
            <DietBadge diet={venue.diet} isSmall />
            {venue.reviewCount > 0 && <CompactRating venue={venue} />}
            {origin && (
              <Text variant="label" color="secondaryText" style={styles.distance}>
                {formatDistance(origin, venue)}
              </Text>
            )}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap, paddingRight: spacing.page },
  floating: { boxShadow: shadows.floating },
  details: { gap: 1 },
  facts: { marginTop: spacing.xs },
  distance: { marginLeft: 'auto' },
});
