import type { ReactNode } from 'react';

export function DataTransferProfileRows(): ReactNode {
  return null;
}
