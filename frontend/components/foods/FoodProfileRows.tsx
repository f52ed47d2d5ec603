import type { ReactNode } from 'react';

export function FoodProfileRows(): ReactNode {
  return null;
}
