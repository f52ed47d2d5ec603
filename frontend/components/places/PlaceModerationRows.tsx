import type { ReactNode } from 'react';

export function PlaceModerationRows(): ReactNode {
  return null;
}
