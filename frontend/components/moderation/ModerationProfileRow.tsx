import type { ReactNode } from 'react';

export function ModerationProfileRow(): ReactNode {
  return null;
}
