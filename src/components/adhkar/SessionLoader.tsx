import type { ReactNode } from 'react';

import { LoadFallback, Screen } from '@/components/ui';
import { useLoadState } from '@/hooks/use-partitions';
import type { AdhkarSet } from '@/lib/adhkar';
import { getMonth } from '@/lib/time';
import { dhikrSessionStore } from '@/stores/dhikr-session-store';

type SessionLoaderProps = { sets: readonly AdhkarSet[]; title: string; isTab?: boolean; children: ReactNode };

/** Renders the screen in `children` once the counts of `sets` are loaded, and a loading or error screen until then. */
export function SessionLoader({ sets, title, isTab, children }: SessionLoaderProps): ReactNode {
  const loadState = useLoadState(
    dhikrSessionStore,
    sets.map(({ date }) => getMonth(date)),
  );
  if (loadState === 'loaded') return children;
  return (
    <Screen title={title} isTab={isTab} hasStorageNotice={false}>
      <LoadFallback loadState={loadState} />
    </Screen>
  );
}
