import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ClusterPin, VenuePin } from './MapPins';
import { OsmCredit } from './OsmCredit';
import { VenueCard } from './VenueCard';
import type { VenueCluster, VenueSummary } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { CITY_SPAN_DEGREES, createRegion, isLoadableRegion } from '../../domain/positions';
import type { SearchArea } from '../../domain/searchArea';
import type { VenueFilters } from '../../domain/venues';
import { useVenueMarkersQuery } from '../../hooks/places/useVenues';
import type { MapMarker, VenueMapHandle } from '../../services/venueMap';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const CLUSTER_ZOOM_FACTOR = 3;
/** How far above the map's centre a selected marker moves, as a share of the map's height. */
const SELECTION_OFFSET_RATIO = 0.1;

type Props = { area: SearchArea; filters: VenueFilters };

export function VenueMapSection({ area, filters }: Props): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { VenueMap } = useServices();
  const mapRef = useRef<VenueMapHandle>(null);
  const initialRegion = createRegion(area.origin, CITY_SPAN_DEGREES);
  const [region, setRegion] = useState(initialRegion);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useVenueMarkersQuery(region, filters);
  const { venues = [], clusters = [] } = (isLoadableRegion(region) && query.data) || {};
  const selectedVenue = venues.find(({ id }) => id === selectedId);
  const isEmpty = query.isSuccess && !query.isPlaceholderData && venues.length + clusters.length === 0;

  function selectVenue(venue: VenueSummary): void {
    setSelectedId(venue.id);
    // On a small phone, the card covers the lower half of the map.
    if (venue.lat < region.lat) {
      mapRef.current?.showRegion({ ...region, lat: venue.lat - region.latSpan * SELECTION_OFFSET_RATIO });
    }
  }

  function createVenueMarker(venue: VenueSummary): MapMarker {
    const isSelected = venue === selectedVenue;
    return {
      key: [venue.id, venue.category, venue.diet, isSelected].join(),
      position: venue,
      label: `${venue.name}, ${t(`diets.${venue.diet}`)}`,
      view: <VenuePin venue={venue} isSelected={isSelected} />,
      isRaised: isSelected,
      onPress: () => selectVenue(venue),
    };
  }

  function createClusterMarker({ lat, lng, venueCount: count }: VenueCluster): MapMarker {
    const latSpan = region.latSpan / CLUSTER_ZOOM_FACTOR;
    const lngSpan = region.lngSpan / CLUSTER_ZOOM_FACTOR;
    return {
      key: [lat, lng, count].join(),
      position: { lat, lng },
      label: t('map.cluster', { count }),
      view: <ClusterPin count={count} />,
      onPress: () => mapRef.current?.showRegion({ lat, lng, latSpan, lngSpan }),
    };
  }

  const ownMarkers: MapMarker[] = area.city
    ? []
    : [{ key: 'own', position: area.origin, label: t('map.you'), view: <View style={styles.ownPosition} /> }];

  return (
    <Column isFlexible style={styles.section}>
      <Column isFlexible>
        <VenueMap
          ref={mapRef}
          initialRegion={initialRegion}
          markers={[...ownMarkers, ...clusters.map(createClusterMarker), ...venues.map(createVenueMarker)]}
          onRegionChange={setRegion}
          onBackgroundPress={() => setSelectedId(null)}
        />
        <Column gap="sm" style={[styles.overlay, styles.top]}>
          <OfflineBanner message={t('map.offline')} />
          <ErrorNotice error={query.error} onRetry={query.refetch} />
          {!isLoadableRegion(region) && <Notice icon="search-outline" message={t('map.zoomIn')} />}
          {isEmpty && <Notice message={t('map.empty')} />}
          {query.isLoading && <ActivityIndicator aria-label={t('common:loading')} color={colors.link} />}
        </Column>
        {selectedVenue && (
          <View style={[styles.overlay, styles.bottom]}>
            <VenueCard venue={selectedVenue} origin={area.origin} isFloating />
          </View>
        )}
      </Column>
      <OsmCredit />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { marginTop: spacing.xs },
  overlay: { position: 'absolute', left: spacing.page, right: spacing.page, pointerEvents: 'box-none' },
  top: { top: spacing.gap },
  // Leaves the map provider's logo and legal link uncovered.
  bottom: { bottom: spacing.xl },
  ownPosition: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.protein,
  },
}));
