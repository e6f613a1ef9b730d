import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Dhikr } from '@/content/adhkar';
import { useFormatter } from '@/hooks/use-formatter';
import { findIncompleteDhikr, listAdhkar, type AdhkarSet } from '@/lib/adhkar';

import { DhikrNotFound } from '../DhikrNotFound';
import { useCountsSelector } from '../use-adhkar-set';
import { DhikrCounter } from './DhikrCounter';
import { SetCompletion } from './SetCompletion';

type SetCounterProps = {
  set: AdhkarSet;
  /** Defaults to the first incomplete dhikr. */
  initialDhikrId: string | undefined;
};

/** Steps through the adhkar of a loaded set, and ends with its completion screen. */
export function SetCounter({ set, initialDhikrId }: SetCounterProps): ReactNode {
  const { language } = useFormatter();
  const firstIncompleteId = useCountsSelector(set, (counts) => findIncompleteDhikr(set, counts)?.id);
  const [dhikrId, setDhikrId] = useState(initialDhikrId ?? firstIncompleteId);
  if (dhikrId === undefined) return <SetCompletion category={set.category} />;

  const dhikr = listAdhkar(set).find(({ id }) => id === dhikrId);
  if (!dhikr) return <DhikrNotFound />;

  function selectDhikr({ id, title }: Dhikr): void {
    setDhikrId(id);
    AccessibilityInfo.announceForAccessibility(title[language]);
  }

  return (
    <DhikrCounter set={set} dhikr={dhikr} onSelect={selectDhikr} onFinish={() => setDhikrId(undefined)} />
  );
}
