import type { ReactNode } from 'react';

export function TravelBanner(): ReactNode {
  return null;
}
