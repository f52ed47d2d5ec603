import type { ReactNode } from 'react';

export function VenueMap(): ReactNode {
  return null;
}
