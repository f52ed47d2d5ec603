import { IconButton } from 'frontend/components/ui/IconButton';
import { useTheme } from 'frontend/context/ThemeContext';
import { createRegion, type MapRegion, type Position } from 'frontend/domain/positions';
import type { VenueMapProps } from 'frontend/services/venueMap';
import { type CSSProperties, type PointerEvent, type ReactNode, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

const GRID_SIZE = 44;
const MAX_LAT_SPAN = 90;

type Size = { width: number; height: number };

/** Widens one span of `region` to the proportions of `size`. */
function fitRegion(region: MapRegion, { width, height }: Size): MapRegion {
  const lngPerLat = (createRegion(region, 1).lngSpan * width) / height;
  const latSpan = Math.min(MAX_LAT_SPAN, Math.max(region.latSpan, region.lngSpan / lngPerLat));
  return { ...region, latSpan, lngSpan: latSpan * lngPerLat };
}

function getOffsets({ lat, lng }: Position, region: MapRegion): ViewStyle {
  return {
    left: `${50 + (100 * (lng - region.lng)) / region.lngSpan}%`,
    top: `${50 - (100 * (lat - region.lat)) / region.latSpan}%`,
  };
}

/** Draws the markers on a plain grid, which pans by dragging and zooms with two buttons. */
export function VenueMap({
  ref,
  initialRegion,
  markers = [],
  isStatic,
  onRegionChange,
  onBackgroundPress,
}: VenueMapProps): ReactNode {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const [region, setRegion] = useState(initialRegion);
  const pixelsPerLng = size.width / region.lngSpan;
  const pixelsPerLat = size.height / region.latSpan;

  function showRegion(newRegion: MapRegion, newSize = size): void {
    const fittedRegion = fitRegion(newRegion, newSize);
    setSize(newSize);
    setRegion(fittedRegion);
    onRegionChange?.(fittedRegion);
  }

  function scaleRegion(factor: number): void {
    showRegion({ ...region, latSpan: region.latSpan * factor, lngSpan: region.lngSpan * factor });
  }

  function panRegion({ currentTarget, pointerId, movementX, movementY }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    setRegion(({ lat, lng, ...spans }) => ({
      lat: lat + movementY / pixelsPerLat,
      lng: lng - movementX / pixelsPerLng,
      ...spans,
    }));
  }

  useImperativeHandle(ref, () => ({ showRegion }));

  const gridLine = `${colors.tint} 1px, transparent 1px`;
  const canvasStyle: CSSProperties = {
    flex: 1,
    cursor: 'grab',
    touchAction: 'none',
    pointerEvents: isStatic ? 'none' : 'auto',
    backgroundColor: colors.softTint,
    backgroundImage: `linear-gradient(${gridLine}), linear-gradient(90deg, ${gridLine})`,
    backgroundSize: `${GRID_SIZE}px ${GRID_SIZE}px`,
    backgroundPositionX: (-region.lng * pixelsPerLng) % GRID_SIZE,
    backgroundPositionY: (region.lat * pixelsPerLat) % GRID_SIZE,
  };

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && showRegion(region, layout)}
    >
      <div
        style={canvasStyle}
        onClick={onBackgroundPress}
        onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
        onPointerMove={panRegion}
        onPointerUp={() => onRegionChange?.(region)}
      />
      {markers.map(({ key, position, label, view, isRaised, onPress }) => (
        <View key={key} style={[styles.anchor, getOffsets(position, region), isRaised && styles.raised]}>
          <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={() => onPress?.()}>
            {view}
          </Pressable>
        </View>
      ))}
      {!isStatic && (
        <View style={styles.zoomButtons}>
          <IconButton icon="add" label="Zoom in" variant="raised" onPress={() => scaleRegion(0.5)} />
          <IconButton icon="remove" label="Zoom out" variant="raised" onPress={() => scaleRegion(2)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', justifyContent: 'center' },
  anchor: { position: 'absolute', width: 0, height: 0, alignItems: 'center', justifyContent: 'center' },
  raised: { zIndex: 1 },
  zoomButtons: { position: 'absolute', top: 64, right: 8, zIndex: 2 },
});
