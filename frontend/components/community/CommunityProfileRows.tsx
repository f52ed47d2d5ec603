import type { ReactNode } from 'react';

export function CommunityProfileRows(): ReactNode {
  return null;
}
