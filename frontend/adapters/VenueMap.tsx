import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { useTheme } from '../context/ThemeContext';
import type { MapRegion } from '../domain/positions';
import type { MapMarker, VenueMapProps } from '../services/venueMap';

const ANIMATION_DURATION_MS = 300;
const VIEW_TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function convertFromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
}

function ViewMarker({ marker }: { marker: MapMarker }): ReactNode {
  // Android redraws a tracked marker continuously, so tracking stops once its view has been laid out.
  const [isTracked, setIsTracked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isRaised ? 1 : 0}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracked}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap by the first native child, so that child must not be flattened. */}
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}

export function VenueMap({
  ref,
  initialRegion,
  markers = [],
  isStatic,
  onRegionChange,
  onBackgroundPress,
}: VenueMapProps): ReactNode {
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    showRegion: (region) =>
      mapRef.current?.animateToRegion(convertToNativeRegion(region), ANIMATION_DURATION_MS),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onBackgroundPress?.();
      }}
    >
      {markers.map((marker) => (
        <ViewMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
