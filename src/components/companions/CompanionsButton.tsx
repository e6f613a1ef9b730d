import type { ReactNode } from 'react';

export function CompanionsButton(): ReactNode {
  return null;
}
