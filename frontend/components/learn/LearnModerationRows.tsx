import type { ReactNode } from 'react';

export function LearnModerationRows(): ReactNode {
  return null;
}
