import type { ReactNode } from 'react';

export function RecordLinks(): ReactNode {
  return null;
}
