import type { ReactNode, Ref } from 'react';

import type { MapRegion, Position } from '../domain/positions';

export type MapMarker = {
  /** Changes whenever `view` does: Android draws each marker's view once, as a bitmap. */
  key: string;
  position: Position;
  label: string;
  /** Centred on `position`. */
  view: ReactNode;
  isRaised?: boolean;
  onPress?: () => void;
};

export type VenueMapHandle = { showRegion: (region: MapRegion) => void };

/** A map that fills its parent. */
export type VenueMapProps = {
  ref?: Ref<VenueMapHandle>;
  initialRegion: MapRegion;
  markers?: MapMarker[];
  /** Ignores all gestures. */
  isStatic?: boolean;
  /** Receives the visible region when a movement ends. */
  onRegionChange?: (region: MapRegion) => void;
  onBackgroundPress?: () => void;
};
