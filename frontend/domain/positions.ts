import { distance } from '@turf/distance';
import { point, type Units } from '@turf/helpers';
import round from 'lodash/round';

/** The API's limit on the size of a map region. */
const MAX_SPAN_DEGREES = 3;
const COORDINATE_PAIR = /^\(?(-?\d+(?:\.\d+)?)°? ?([NS]?)[,;\s]+(-?\d+(?:\.\d+)?)°? ?([EWO]?)\)?$/;
/** South, west, and the Spanish "oeste". */
const NEGATIVE_HEMISPHERES = ['S', 'W', 'O'];

export const CITY_SPAN_DEGREES = 0.028;
export const STREET_SPAN_DEGREES = 0.004;

export type Position = { lat: number; lng: number };
export type MapRegion = Position & { latSpan: number; lngSpan: number };

export function calculateDistance(from: Position, to: Position, units: Units): number {
  return distance(point([from.lng, from.lat]), point([to.lng, to.lat]), { units });
}

/** Returns a region that is square on the ground. */
export function createRegion({ lat, lng }: Position, latSpan: number): MapRegion {
  return { lat, lng, latSpan, lngSpan: Math.min(360, latSpan / Math.cos((lat * Math.PI) / 180)) };
}

export function isLoadableRegion({ latSpan, lngSpan }: MapRegion): boolean {
  return [latSpan, lngSpan].every((span) => span > 0 && span <= MAX_SPAN_DEGREES);
}

export function roundPosition({ lat, lng }: Position, decimalCount: number): Position {
  return { lat: round(lat, decimalCount), lng: round(lng, decimalCount) };
}

/** Coordinates use a decimal point in every language, as map apps write them. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat}, ${lng}`;
}

function parseCoordinate(degrees: string, hemisphere: string): number {
  return NEGATIVE_HEMISPHERES.includes(hemisphere) ? -Math.abs(Number(degrees)) : Number(degrees);
}

/** Reads decimal degrees, as typed with either decimal separator or as copied from a map app. */
export function parsePosition(text: string): Position | null {
  const pointText = text.includes('.') ? text : text.replace(/(\d),(\d)/g, '$1.$2');
  const match = COORDINATE_PAIR.exec(pointText.trim().toUpperCase().replaceAll('−', '-'));
  if (!match) return null;
  const [lat, lng] = [parseCoordinate(match[1], match[2]), parseCoordinate(match[3], match[4])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
