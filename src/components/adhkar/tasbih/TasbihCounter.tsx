import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateRoundProgress, getTasbihPhrase } from '@/lib/adhkar';
import {
  changeTasbihTotal,
  resetTasbihTotal,
  selectTasbihTotal,
  useTasbihStore,
} from '@/stores/tasbih-store';

import { CounterFrame } from '../counter/CounterFrame';
import { CounterHeader } from '../counter/CounterHeader';
import { CountHint } from '../counter/CountHint';
import { CountRing } from '../counter/CountRing';
import { DhikrText } from '../counter/DhikrText';
import { ReadingPane } from '../counter/ReadingPane';
import { signalCount } from '../counter/signal-count';
import { TasbihOptions } from './TasbihOptions';

function RoundLabel({ target }: { target: number }): ReactNode {
  const { t } = useTranslation();
  const total = useTasbihStore(selectTasbihTotal);
  const { roundNumber } = calculateRoundProgress(total, target);
  const label = t('adhkar.tasbih.round', { number: roundNumber });
  if (roundNumber === 1) return label;
  return t('common.joined', { first: label, second: t('adhkar.tasbih.total', { total }) });
}

function RoundRing({ target, onCount }: { target: number; onCount: () => void }): ReactNode {
  const { count } = calculateRoundProgress(useTasbihStore(selectTasbihTotal), target);
  return <CountRing count={count} target={target} onCount={onCount} />;
}

/** Only `RoundLabel` and `RoundRing` subscribe to the total, so that a tap re-renders nothing else. */
export function TasbihCounter(): ReactNode {
  const { t } = useTranslation();
  const phraseId = useTasbihStore((state) => state.phraseId);
  const target = useTasbihStore((state) => state.target);
  const hasCount = useTasbihStore((state) => selectTasbihTotal(state) > 0);

  function incrementCount(): void {
    signalCount(calculateRoundProgress(changeTasbihTotal(1), target).count, target);
  }

  return (
    <CounterFrame>
      <CounterHeader
        title={t('adhkar.tasbih.title')}
        subtitle={<RoundLabel target={target} />}
        hasCount={hasCount}
        onUndo={() => changeTasbihTotal(-1)}
        onReset={resetTasbihTotal}
      />
      <ReadingPane onCount={incrementCount} header={<TasbihOptions />}>
        <DhikrText dhikr={getTasbihPhrase(phraseId)} />
      </ReadingPane>
      <RoundRing target={target} onCount={incrementCount} />
      <CountHint />
    </CounterFrame>
  );
}
