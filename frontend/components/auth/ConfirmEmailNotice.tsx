import type { ReactNode } from 'react';

export function ConfirmEmailNotice(): ReactNode {
  return null;
}
