import type { ReactNode } from 'react';

export function LearnSection(): ReactNode {
  return null;
}
