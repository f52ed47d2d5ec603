import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { DietBadge } from './DietBadge';
import { VenuePin } from './MapPins';
import type { VenueDetail } from '../../api/generated';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createRegion, formatPosition, STREET_SPAN_DEGREES } from '../../domain/positions';
import { formatShareText, getWebsiteHost } from '../../domain/venues';
import { useLocationQuery } from '../../hooks/places/useLocation';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useOpenWebsite } from '../../hooks/shared/useOpenWebsite';
import { showToast } from '../../services/feedback';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { venue: VenueDetail };

function AddressRow({ venue }: Props): ReactNode {
  const { t } = useTranslation(['places', 'cities']);
  const { getName } = useFormatter();
  const { formatDistance } = useVenueFormatter();
  const ownPosition = useLocationQuery({ isEnabled: false }).data?.position;
  const { city } = venue;
  const locality = [city && getName(city), t(`cities:countries.${venue.countryCode}`)].filter(Boolean);

  function describeDistance(): string | undefined {
    if (ownPosition) return t('venue.fromYou', { distance: formatDistance(ownPosition, venue) });
    if (city) return t('venue.fromCentre', { distance: formatDistance(city, venue), city: getName(city) });
    return undefined;
  }

  function shareVenue(): void {
    Share.share({ message: formatShareText(venue) }).catch(() => showToast(t('venue.shareFailed')));
  }

  return (
    <ListRow
      title={venue.addressText || locality.join(', ')}
      subtitle={describeDistance()}
      leading={<IconTile icon="location-outline" />}
      action={<IconButton icon="share-outline" label={t('venue.share')} onPress={shareVenue} />}
    />
  );
}

export function VenueOverviewCard({ venue }: Props): ReactNode {
  const { t } = useTranslation('places');
  const { VenueMap } = useServices();
  const openWebsite = useOpenWebsite();
  const websiteHost = getWebsiteHost(venue.website);
  const marker = {
    key: [venue.category, venue.diet].join(),
    position: venue,
    label: venue.name,
    view: <VenuePin venue={venue} isSelected />,
  };

  return (
    <Card style={styles.card}>
      <OfflineBanner />
      {venue.isClosed && <Notice tone="warning" icon="lock-closed-outline" message={t('venue.closedDown')} />}
      <Row>
        <DietBadge diet={venue.diet} />
        <Column isFlexible>
          <Text variant="caption" color="secondaryText">
            {t(`dietDescriptions.${venue.diet}`)}
          </Text>
        </Column>
      </Row>
      <View aria-hidden style={styles.map}>
        <VenueMap
          key={formatPosition(venue)}
          isStatic
          initialRegion={createRegion(venue, STREET_SPAN_DEGREES)}
          markers={[marker]}
        />
      </View>
      <Column>
        <AddressRow venue={venue} />
        {websiteHost !== null && (
          <ListRow
            title={websiteHost}
            subtitle={t('form.website')}
            leading={<IconTile icon="globe-outline" />}
            trailing={
              <View style={styles.trailingIcon}>
                <Icon name="open-outline" size={20} color="link" />
              </View>
            }
            onPress={() => openWebsite(venue.website)}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  trailingIcon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  map: { height: 128, overflow: 'hidden', borderRadius: radii.button, pointerEvents: 'none' },
});
