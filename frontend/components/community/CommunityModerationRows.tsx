import type { ReactNode } from 'react';

export function CommunityModerationRows(): ReactNode {
  return null;
}
