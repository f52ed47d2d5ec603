import { formatPosition } from './positions';
import type { VenueCategory, VenueDiet, VenueKind, VenueSort, VenueSummary } from '../api/generated';
import type { VenuePictureName } from '../constants/venuePictures';

export const VENUE_DIETS: VenueDiet[] = ['vegan', 'vegetarian', 'vegan_options'];
export const VENUE_KINDS: VenueKind[] = ['restaurant', 'shop'];
export const VENUE_SORTS: VenueSort[] = ['distance', 'rating'];
export const STAR_VALUES = [1, 2, 3, 4, 5];
export const REVIEW_LENGTH = { min: 10, max: 2000 };
export const MAX_VENUE_TEXT_LENGTH = 255;
export const MAX_WEBSITE_LENGTH = 2083;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CUISINE_COUNT = 5;

export type VenueFilters = {
  q: string;
  kind?: VenueKind;
  cuisine?: string;
  veganOnly: boolean;
  includeVeganOptions: boolean;
  openNow: boolean;
};

export const DEFAULT_FILTERS: VenueFilters = {
  q: '',
  kind: undefined,
  cuisine: undefined,
  veganOnly: false,
  includeVeganOptions: false,
  openNow: false,
};

const CATEGORY_PICTURES: Record<VenueCategory, VenuePictureName> = {
  restaurant: 'plate',
  cafe: 'coffee',
  fast_food: 'takeaway',
  ice_cream: 'iceCream',
  bar: 'beer',
  bakery: 'croissant',
  grocery: 'basket',
  health_food: 'seedling',
  sweets: 'chocolate',
  shop: 'shoppingBags',
};

export const VENUE_CATEGORIES = Object.keys(CATEGORY_PICTURES) as VenueCategory[];

const CUISINE_PICTURES: [VenuePictureName, string[]][] = [
  ['baguette', ['sandwich', 'french']],
  ['cake', ['cake', 'dessert']],
  ['coffee', ['coffee_shop']],
  ['curry', ['indian', 'curry', 'nepalese', 'ethiopian', 'indonesian']],
  ['doughnut', ['donut']],
  ['dumpling', ['chinese', 'taiwanese', 'dumpling']],
  ['falafel', ['falafel', 'lebanese', 'middle_eastern', 'turkish', 'kebab', 'arab']],
  ['fries', ['burger', 'american', 'fish_and_chips']],
  ['iceCream', ['ice_cream']],
  ['juice', ['juice', 'smoothie']],
  ['noodles', ['asian', 'vietnamese', 'thai', 'ramen', 'noodle', 'korean']],
  ['pancakes', ['breakfast', 'brunch', 'pancake', 'crepe']],
  ['riceBall', ['japanese', 'sushi']],
  ['salad', ['salad', 'mediterranean', 'greek']],
  ['taco', ['mexican']],
  ['tea', ['tea', 'bubble_tea']],
  ['tomato', ['italian', 'pizza', 'pasta']],
];

export function getPictureName(venue: Pick<VenueSummary, 'category' | 'cuisines'>): VenuePictureName {
  const [match] = venue.cuisines.flatMap((cuisine) =>
    CUISINE_PICTURES.filter(([, cuisines]) => cuisines.includes(cuisine)),
  );
  return match ? match[0] : CATEGORY_PICTURES[venue.category];
}

/** `veganOnly` and `includeVeganOptions` exclude each other, so turning one on turns the other off. */
export function applyFilterChange(filters: VenueFilters, change: Partial<VenueFilters>): VenueFilters {
  return {
    ...filters,
    ...(change.veganOnly && { includeVeganOptions: false }),
    ...(change.includeVeganOptions && { veganOnly: false }),
    ...change,
  };
}

export function hasNarrowingFilter({ q, kind, cuisine, veganOnly, openNow }: VenueFilters): boolean {
  return q !== '' || kind !== undefined || cuisine !== undefined || veganOnly || openNow;
}

/** The coordinates locate the many venues that have no address. */
export function formatShareText(venue: Pick<VenueSummary, 'name' | 'addressText' | 'lat' | 'lng'>): string {
  return [venue.name, venue.addressText, formatPosition(venue)].filter(Boolean).join('\n');
}

/** Returns the host of an http(s) URL without "www.", and null for any other address. */
export function getWebsiteHost(url: string): string | null {
  return /^https?:\/\/(?:www\.)?([^\s/?#@\\]+)(?:[/?#]|$)/i.exec(url)?.[1] ?? null;
}

/** The server adds "https://" to an address without a scheme. */
export function isWebsiteInput(text: string): boolean {
  const host = getWebsiteHost(text.includes('://') ? text : `https://${text}`);
  return host !== null && /^[^:]+\.[^:]+(:\d+)?$/.test(host);
}
