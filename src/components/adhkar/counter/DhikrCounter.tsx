import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dhikr } from '@/content/adhkar';
import { useFormatter } from '@/hooks/use-formatter';
import { getDhikrCount, isDhikrComplete, listAdhkar, type AdhkarSet } from '@/lib/adhkar';
import { changeDhikrCount } from '@/stores/dhikr-session-store';

import { formatSetName } from '../format-set';
import { useCountsSelector } from '../use-adhkar-set';
import { CounterFrame } from './CounterFrame';
import { CounterHeader } from './CounterHeader';
import { DhikrNavigation } from './DhikrNavigation';
import { DhikrRing } from './DhikrRing';
import { DhikrText } from './DhikrText';
import { ReadingPane } from './ReadingPane';
import { SetSegments } from './SetSegments';
import { signalCount } from './signal-count';
import { VirtueCard } from './VirtueCard';

type DhikrCounterProps = {
  set: AdhkarSet;
  dhikr: Dhikr;
  onSelect: (dhikr: Dhikr) => void;
  onFinish: () => void;
};

export function DhikrCounter({ set, dhikr, onSelect, onFinish }: DhikrCounterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasCount = useCountsSelector(set, (counts) => getDhikrCount(counts, dhikr) > 0);
  const isTargetReached = useCountsSelector(set, (counts) => isDhikrComplete(counts, dhikr));
  const adhkar = listAdhkar(set);
  const currentIndex = adhkar.indexOf(dhikr);

  function incrementCount(): void {
    const newCount = changeDhikrCount(set, dhikr, 1);
    if (newCount !== null) signalCount(newCount, dhikr.target);
  }

  return (
    <CounterFrame>
      <CounterHeader
        title={formatSetName(set, formatter)}
        subtitle={t('common.countOfTotal', { value: currentIndex + 1, total: adhkar.length })}
        hasCount={hasCount}
        onUndo={() => changeDhikrCount(set, dhikr, -1)}
        onReset={() => changeDhikrCount(set, dhikr, -dhikr.target)}
      />
      <SetSegments set={set} currentIndex={currentIndex} />
      <ReadingPane key={dhikr.id} onCount={incrementCount}>
        <DhikrText dhikr={dhikr} />
        <VirtueCard dhikr={dhikr} />
      </ReadingPane>
      <DhikrRing set={set} dhikr={dhikr} onCount={incrementCount} />
      <DhikrNavigation
        set={set}
        currentIndex={currentIndex}
        isTargetReached={isTargetReached}
        onSelect={onSelect}
        onFinish={onFinish}
      />
    </CounterFrame>
  );
}
