import type { ReactNode } from 'react';

export function CityProfileRow(): ReactNode {
  return null;
}
