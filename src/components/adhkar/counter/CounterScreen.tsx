import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSetKey, type AdhkarCategory } from '@/lib/adhkar';

import { SessionLoader } from '../SessionLoader';
import { SetCounter } from './SetCounter';
import { useOpenSet } from './use-open-set';

type CounterScreenProps = { category: AdhkarCategory; dhikrId: string | undefined };

export function CounterScreen({ category, dhikrId }: CounterScreenProps): ReactNode {
  const { t } = useTranslation();
  const { set, isInitialSet } = useOpenSet(category);
  return (
    <SessionLoader sets={[set]} title={t(`adhkar.categories.${category}`)}>
      <SetCounter key={getSetKey(set)} set={set} initialDhikrId={isInitialSet ? dhikrId : undefined} />
    </SessionLoader>
  );
}
