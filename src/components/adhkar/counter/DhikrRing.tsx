import type { ReactNode } from 'react';

import type { Dhikr } from '@/content/adhkar';
import type { AdhkarSet } from '@/lib/adhkar';

import { useDhikrCount } from '../use-adhkar-set';
import { CountRing } from './CountRing';

type DhikrRingProps = { set: AdhkarSet; dhikr: Dhikr; onCount: () => void };

/** In code units, vowel marks included. A longer text gets a compact ring and so a taller reading pane. */
const MAX_SHORT_TEXT_LENGTH = 150;

/** Holds the counter's only subscription to the exact count, so that most taps re-render the ring alone. */
export function DhikrRing({ set, dhikr, onCount }: DhikrRingProps): ReactNode {
  const count = useDhikrCount(set, dhikr);
  const isCompact = dhikr.arabic.length > MAX_SHORT_TEXT_LENGTH;
  return <CountRing count={count} target={dhikr.target} isCompact={isCompact} onCount={onCount} />;
}
