import type { ReactNode } from 'react';

export function PlanModerationRows(): ReactNode {
  return null;
}
