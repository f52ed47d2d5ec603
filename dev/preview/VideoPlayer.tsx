import type { ReactNode } from 'react';

export function VideoPlayer(): ReactNode {
  return null;
}
