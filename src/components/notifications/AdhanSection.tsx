import type { ReactNode } from 'react';

export function AdhanSection(): ReactNode {
  return null;
}
