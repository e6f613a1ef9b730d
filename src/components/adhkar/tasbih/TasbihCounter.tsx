import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateRoundProgress, getTasbihPhrase } from '@/lib/adhkar';
import { changeTasbihTotal, selectTasbihTotal, useTasbihStore } from '@/stores/tasbih-store';

import { CounterFrame } from '../counter/CounterFrame';
import { CounterHeader } from '../counter/CounterHeader';
import { CountHint } from '../counter/CountHint';
import { CountRing } from '../counter/CountRing';
import { DhikrText } from '../counter/DhikrText';
import { ReadingPane } from '../counter/ReadingPane';
import { signalCount } from '../counter/signal-count';
import { TasbihOptions } from './TasbihOptions';

export function TasbihCounter(): ReactNode {
  const { t } = useTranslation();
  const phraseId = useTasbihStore((state) => state.phraseId);
  const target = useTasbihStore((state) => state.target);
  const total = useTasbihStore(selectTasbihTotal);
  const { roundNumber, count } = calculateRoundProgress(total, target);
  const roundLabel = t('adhkar.tasbih.round', { number: roundNumber });

  function incrementCount(): void {
    signalCount(calculateRoundProgress(changeTasbihTotal(1), target).count, target);
  }

  return (
    <CounterFrame>
      <CounterHeader
        title={t('adhkar.tasbih.title')}
        subtitle={
          roundNumber === 1
            ? roundLabel
            : t('common.joined', { first: roundLabel, second: t('adhkar.tasbih.total', { total }) })
        }
        hasCount={total > 0}
        onUndo={() => changeTasbihTotal(-1)}
        onReset={() => changeTasbihTotal(-total)}
      />
      <ReadingPane onCount={incrementCount} header={<TasbihOptions />}>
        <DhikrText dhikr={getTasbihPhrase(phraseId)} />
      </ReadingPane>
      <CountRing count={count} target={target} onCount={incrementCount} />
      <CountHint />
    </CounterFrame>
  );
}
