export type VenueMapProps = object;
