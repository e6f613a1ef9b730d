import type { ReactNode } from 'react';

import type { Dhikr } from '@/content/adhkar';
import type { AdhkarSet } from '@/lib/adhkar';

import { useDhikrCount } from '../use-adhkar-set';
import { CountRing } from './CountRing';

type DhikrRingProps = { set: AdhkarSet; dhikr: Dhikr; onCount: () => void };

/** Holds the counter's only subscription to the exact count, so that most taps re-render the ring alone. */
export function DhikrRing({ set, dhikr, onCount }: DhikrRingProps): ReactNode {
  const count = useDhikrCount(set, dhikr);
  return <CountRing count={count} target={dhikr.target} onCount={onCount} />;
}
