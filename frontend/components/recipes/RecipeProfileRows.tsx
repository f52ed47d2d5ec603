import type { ReactNode } from 'react';

export function RecipeProfileRows(): ReactNode {
  return null;
}
