import type { ReactNode } from 'react';

export function ExcusedNotice(): ReactNode {
  return null;
}
