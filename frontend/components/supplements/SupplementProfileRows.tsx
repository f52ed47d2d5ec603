import type { ReactNode } from 'react';

export function SupplementProfileRows(): ReactNode {
  return null;
}
